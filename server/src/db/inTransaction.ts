import type { Database, Transaction } from './database';

/** Runs the work in a transaction: a new one, or the one that `db` already is. */
export function inTransaction<Result>(
  db: Database,
  work: (trx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.isTransaction ? work(db as Transaction) : db.transaction().execute(work);
}
