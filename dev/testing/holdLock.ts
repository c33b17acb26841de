import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Takes a lock in a transaction of its own, to stop a server's work at a known point. */
export async function holdLock(databaseUrl: string, statement: string, values: unknown[] = []) {
  const holder = new pg.Client(databaseUrl);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query('begin');
  await holder.query(statement, values);

  const waiting = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
  const allWaiting = `
    select from pg_locks where not granted and pid in (
      select pid from pg_locks join pg_database on oid = database where datname = current_database())`;
  return {
    untilSomeoneWaits: async () => {
      await expect.poll(async () => (await holder.query(waiting)).rowCount).toBeGreaterThan(0);
    },
    /** Counts those that wait behind another waiter too. */
    untilWaiting: async (count: number) => {
      await expect.poll(async () => (await holder.query(allWaiting)).rowCount).toBe(count);
    },
    release: () => holder.query('rollback'),
  };
}
