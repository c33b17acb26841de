import { dropDatabase, scratchDatabaseUrl } from '@tikir/dev/databases';
import { query } from '@tikir/dev/testing/rows';
import { databaseUrl } from '@tikir/dev/testing/testServer';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { checkOwnConnections } from './checkDatabase';
import { migrate } from './migrate';

async function connect() {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

test('start-up stops on a database that is not UTF-8, and names its encoding', async () => {
  const url = scratchDatabaseUrl();
  const name = new URL(url).pathname.slice(1);
  await query(`create database ${name} template template0 encoding 'LATIN5' locale 'C'`);
  onTestFinished(() => dropDatabase(url));

  await expect(migrate(url)).rejects.toThrow(/encoding is LATIN5/);
});

test('two clients that turn out to share a connection are refused as a pooler', async () => {
  const shared = await connect();

  await expect(checkOwnConnections(shared, shared)).rejects.toThrow(/session mode/);
});

test('a client that is moved between connections is refused as a pooler', async () => {
  const connections = [await connect(), await connect()];
  const moving = { query: (text) => connections.pop().query(text) };

  await expect(checkOwnConnections(moving, await connect())).rejects.toThrow(/session mode/);
});
