import { addMinutes, type Instant } from '@tikir/core/calendar/instants';
import { LIMITS } from '@tikir/core/limits';
import { sql } from 'kysely';
import type { Database } from '../../db/database';

/** What is counted. Each has the same limit. */
export type SignInAttempt =
  | { kind: 'signIn'; username: string; address: string }
  /** A right password that was tried on other accounts with that username too. */
  | { kind: 'amongNamesakes'; username: string; address: string }
  /** A sign-in to an account whose password has just been reset. */
  | { kind: 'afterReset'; userId: string; address: string }
  /** From any address: whoever guesses the current password already holds the person's phone. */
  | { kind: 'passwordChange'; userId: string };

const UNIQUE_KEY = sql`kind, coalesce(username, user_id::text), coalesce(address, '')`;

/** Attempts made before this instant no longer count. */
export function windowStart(now: Instant): Instant {
  return addMinutes(now, -LIMITS.failedSignInWindowMin);
}

/**
 * Counts an attempt as failed before it is checked, so that guesses sent together count too.
 * False when the limit is used up.
 */
export async function takeAttempt(
  db: Database,
  attempt: SignInAttempt,
  now: Instant,
): Promise<boolean> {
  const startsAnew = sql`(sign_in_attempts.first_at <= ${windowStart(now)} or sign_in_attempts.count = 0)`;
  const { count } = await db
    .insertInto('signInAttempts')
    .values({ ...attempt, firstAt: now, count: 1 })
    .onConflict((conflict) =>
      conflict.expression(UNIQUE_KEY).doUpdateSet({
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
export async function forgiveAttempt(db: Database, attempt: SignInAttempt): Promise<void> {
  await db
    .updateTable('signInAttempts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where((eb) => eb.and(attempt))
    .execute();
}
