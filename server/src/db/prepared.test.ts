import { randomUUID } from 'node:crypto';
import { startDevServer } from '@tikir/dev/startDevServer';
import { cafeWithTask, Person } from '@tikir/dev/testing/cafe';
import { query, tableNames } from '@tikir/dev/testing/rows';
import { databaseUrl, testServer } from '@tikir/dev/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';

async function workAShift(person) {
  await person.post('/shifts/clock-in', {}, { 'idempotency-key': randomUUID() });
  await person.get('/agenda');
  await person.tick();
  await person.act('undo', {});
  return person.post('/shifts/clock-out');
}

test('a running server carries on when a later release adds a column to every table', async () => {
  const { deniz } = await cafeWithTask({ audience: 'onShift', reminderTime: '17:00' });
  // With one connection, each statement meets the plan that it left.
  const running = await startDevServer({
    databaseUrl,
    clock: testServer.clock,
    withJobs: false,
    connections: 1,
  });
  onTestFinished(running.stop);
  const person = new Person(running.url, deniz.token, deniz.workspace, deniz.id);
  await workAShift(person);

  for (const table of await tableNames())
    await query(`alter table ${table} add later int not null default 0`);

  expect(await workAShift(person)).toMatchObject({ status: 'closed' });
});
