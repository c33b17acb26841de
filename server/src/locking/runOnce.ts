import type { Instant } from '@tikir/core/calendar/instants';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Database, Transaction } from '../db/database';
import { inTransaction } from '../db/inTransaction';
import { columns, prepared, type Given } from '../db/prepared';

export interface ActionKey {
  id: string;
  /** What the id was given to. Anything else under the same id is refused. */
  path: string;
}

/** Who acts, and when. Outside any workspace it is a user rather than a member. */
type Actor = { now: Instant } & ({ member: { id: string } } | { userId: string });

type Claim = ActionKey & Record<'memberId' | 'userId', string | null> & { createdAt: Instant };

// If the first run is still under way, this waits for it to commit or fail.
const claimAction = prepared((db, given: Given<Claim>) =>
  db
    .insertInto('actions')
    .values(columns(given, ['id', 'path', 'memberId', 'userId', 'createdAt']))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

const storeResult = prepared((db, given: Given<Claim & { result: string }>) =>
  db
    .updateTable('actions')
    .set({ result: given('result') })
    .where('id', '=', given('id'))
    .where((eb) => eb('memberId', '=', given('memberId')).or('userId', '=', given('userId'))),
);

/** Runs an action in a transaction, at most once for its id. A repeat gets the first run's result. */
export function runOnce<Result extends object>(
  db: Database,
  actor: Actor,
  key: ActionKey | null,
  act: (trx: Transaction) => Promise<Result>,
): Promise<Result> {
  if (!key) return inTransaction(db, act);
  const whose = 'member' in actor ? { memberId: actor.member.id } : { userId: actor.userId };

  return inTransaction(db, async (trx) => {
    const claim = { memberId: null, userId: null, ...whose, ...key, createdAt: actor.now };
    const [claimed] = await claimAction(trx, claim);
    if (!claimed) {
      const first = await trx
        .selectFrom('actions')
        .select(['path', 'result'])
        .where((eb) => eb.and({ ...whose, id: key.id }))
        .executeTakeFirstOrThrow();
      if (first.path !== key.path) throw new Refusal('action_id_reused');
      return first.result as Result;
    }

    const result = await act(trx);
    await storeResult(trx, { ...claim, result: JSON.stringify(result) });
    return result;
  });
}
