import { addMinutes, type Instant } from '@tikir/core/calendar/instants';
import { LIMITS } from '@tikir/core/limits';
import { sql } from 'kysely';
import type { Database } from '../../db/database';

interface Attempt {
  username: string;
  address: string;
}

/**
 * Counts an attempt as failed before it is checked, so that guesses sent together count too.
 * False when the limit is used up.
 */
export async function takeAttempt(db: Database, attempt: Attempt, now: Instant): Promise<boolean> {
  const windowStart = addMinutes(now, -LIMITS.failedSignInWindowMin);
  const startsAnew = sql`(sign_in_attempts.first_at <= ${windowStart} or sign_in_attempts.count = 0)`;
  const { count } = await db
    .insertInto('signInAttempts')
    .values({ ...attempt, firstAt: now, count: 1 })
    .onConflict((conflict) =>
      conflict.columns(['username', 'address']).doUpdateSet({
        firstAt: sql`case when ${startsAnew} then excluded.first_at else sign_in_attempts.first_at end`,
        count: sql`case when ${startsAnew} then 1 else sign_in_attempts.count + 1 end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count <= LIMITS.failedSignIns) return true;
  await forgiveAttempt(db, attempt);
  return false;
}

/** Takes back one attempt. Not all: someone may hold the same username in a workspace of their own. */
export async function forgiveAttempt(db: Database, { username, address }: Attempt): Promise<void> {
  await db
    .updateTable('signInAttempts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('username', '=', username)
    .where('address', '=', address)
    .execute();
}
