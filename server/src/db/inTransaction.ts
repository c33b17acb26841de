import type { Database } from './database';

/** Runs the work in a transaction: a new one, or the one that `db` already is. */
export function inTransaction<Result>(
  db: Database,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}
