import { randomBytes } from 'node:crypto';
import { describeStartFailure } from '@tikir/server/jobs/runUntilSignalled';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/tikir_dev';

function withDatabase(url: string, name: string): string {
  const changed = new URL(url);
  changed.pathname = `/${name}`;
  return changed.href;
}

function nameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

async function administer(
  url: string,
  work: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(withDatabase(url, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw new Error(describeStartFailure(error));
  });
  await work(client).finally(() => client.end());
}

/** The address of a database that doesn't exist yet, on the server that `DATABASE_URL` names. */
export function scratchDatabaseUrl(): string {
  return withDatabase(DATABASE_URL, `tikir_scratch_${randomBytes(6).toString('hex')}`);
}

export function createDatabaseIfMissing(url: string, templateUrl?: string): Promise<void> {
  return administer(url, async (client) => {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query('select pg_advisory_lock(hashtext($1))', [nameIn(url)]);
    const found = await client.query('select from pg_database where datname = $1', [nameIn(url)]);
    if (found.rowCount) return;
    const template = pg.escapeIdentifier(templateUrl ? nameIn(templateUrl) : 'template0');
    await client.query(
      `create database ${pg.escapeIdentifier(nameIn(url))} template ${template} encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, (client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(nameIn(url))} with (force)`),
  );
}
