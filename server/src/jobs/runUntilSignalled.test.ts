import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startDatabaseProxy } from '@tikir/dev/faults/databaseProxy';
import { Client } from '@tikir/dev/testing/cafe';
import { databaseUrl } from '@tikir/dev/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { migrate } from '../db/migrate';
import { describeStartFailure } from './runUntilSignalled';

function runShippedServer(url) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { DATABASE_URL: url, PORT: '0' },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const server = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (server.output += text));
  }
  return server;
}

test('the shipped server runs with only a database’s address, and ends when told to', async () => {
  const server = runShippedServer(databaseUrl);
  await expect.poll(() => server.output).toContain('workers started');
  const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(server.output);
  expect(await new Client(url).get('/health')).toEqual({ status: 'ok' });

  server.child.kill('SIGTERM');

  expect(await server.exitCode).toBe(0);
});

const ADVICE = 'PostgreSQL does not answer. Start it, or set DATABASE_URL';

async function urlBehindCut(cut) {
  const proxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(proxy.close);
  proxy[cut]();
  return proxy.url;
}

test('when connections are refused at start-up, it ends and says what to do', async () => {
  const server = runShippedServer(await urlBehindCut('refuse'));

  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain(ADVICE);
});

test('when connections hang at start-up, it gives up with the same advice', async () => {
  const migrating = migrate(await urlBehindCut('hang'), { connectMs: 100 });

  expect(await migrating.catch(describeStartFailure)).toContain(ADVICE);
});
