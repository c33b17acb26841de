import { startDatabaseProxy } from '@tikir/dev/faults/databaseProxy';
import { startDevServer } from '@tikir/dev/startDevServer';
import { cafeWithTask, Person } from '@tikir/dev/testing/cafe';
import { holdLock } from '@tikir/dev/testing/holdLock';
import { databaseUrl, testServer } from '@tikir/dev/testing/testServer';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../log';
import { openDatabase } from './database';
import { openPool } from './pool';

test('a slow query is not mistaken for a cut connection', async () => {
  const timeouts = { betweenPingsMs: 100, pingMs: 1500 };
  const db = openDatabase(databaseUrl, testServer.services.log, { timeouts });
  onTestFinished(() => db.destroy());

  const { rows } = await sql`select 'done' as work from pg_sleep(2)`.execute(db);

  expect(rows).toEqual([{ work: 'done' }]);
});

test('a ping that was lost in an outage does not cut a connection made after it', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.hang();
  const pool = openPool(proxy.url, createLog('silent'), { timeouts: { connectMs: 2000 } });
  onTestFinished(() => pool.end().then(proxy.close));
  await proxy.untilSomeoneConnects();
  proxy.mend();

  const { rows } = await pool.query("select 'done' as work from pg_sleep(2.2)");

  expect(rows).toEqual([{ work: 'done' }]);
});

test('a call that cannot get its lock answers 503 instead of keeping a connection', async () => {
  const { deniz } = await cafeWithTask();
  const impatient = await startDevServer({
    databaseUrl,
    clock: testServer.clock,
    withJobs: false,
    logLevel: 'silent',
    timeouts: { lockMs: 200 },
  });
  onTestFinished(impatient.stop);
  await holdLock(databaseUrl, 'select from instances for update');

  const ticking = new Person(impatient.url, deniz.token, deniz.workspace, deniz.id).tick();

  await expect(ticking).rejects.toMatchObject({ status: 503, code: 'unavailable' });
});

test('a statement that runs away is stopped', async () => {
  const db = openDatabase(databaseUrl, testServer.services.log, { timeouts: { statementMs: 200 } });
  onTestFinished(() => db.destroy());

  await expect(sql`select pg_sleep(60)`.execute(db)).rejects.toThrow('statement timeout');
});
