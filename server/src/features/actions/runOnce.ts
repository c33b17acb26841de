import { Refusal } from '@tikir/core/contract/refusal';
import type { Database } from '../../db/database';
import { columns, prepared, type Given } from '../../db/prepared';
import { isConnectionError } from '../../db/errors';
import type { Caller } from '../accounts/identify';

export interface ActionKey {
  id: string;
  path: string;
}

const insertAction = prepared(
  (db, given: Given<ActionKey & Record<'memberId' | 'result' | 'createdAt', string>>) =>
    db
      .insertInto('actions')
      .values(columns(given, ['id', 'path', 'memberId', 'result', 'createdAt'])),
);

/**
 * Runs a queued action in a transaction, at most once for its id. A repeat is rolled back, either
 * by its own refusal or by the id being taken, and gets the first run's result.
 */
export async function runOnce<Result extends object>(
  db: Database,
  { member, now }: Caller,
  key: ActionKey | null,
  act: (trx: Database) => Promise<Result>,
): Promise<Result> {
  if (!key) return db.transaction().execute(act);
  try {
    return await db.transaction().execute(async (trx) => {
      const result = await act(trx);
      await insertAction(trx, {
        ...key,
        memberId: member.id,
        result: JSON.stringify(result),
        createdAt: now,
      });
      return result;
    });
  } catch (error) {
    if (isConnectionError(error)) throw error;
    const first = await db
      .selectFrom('actions')
      .select(['path', 'result'])
      .where('memberId', '=', member.id)
      .where('id', '=', key.id)
      .executeTakeFirst();
    if (!first) throw error;
    if (first.path !== key.path) throw new Refusal('action_id_reused');
    return first.result as Result;
  }
}
