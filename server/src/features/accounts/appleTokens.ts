import { addMinutes } from '@tikir/core/calendar/instants';
import type { ProviderSignIn } from '@tikir/core/contract/accounts';
import type { Services } from '../../context/services';
import { queueJob } from '../../db/jobQueue';

// Apple asks that deleting an account revokes its token. The token is kept for nothing else.

const RETRY_MINUTES = 60;
const MOST_ATTEMPTS = 7 * 24;

/** A failure is only logged: the person has proved who they are, and their next sign-in tries again. */
export async function keepAppleToken(
  { db, clock, log, apple }: Services,
  { userId, clientId }: { userId: string; clientId: string },
  { authorizationCode: code, redirectUri }: ProviderSignIn,
): Promise<void> {
  if (!apple || !code) return;
  const token = await apple
    .redeem({ clientId, code, redirectUri }, clock.now())
    .catch((error: unknown) => log.warn({ err: error }, 'Apple gave no token'));
  if (!token) return;

  await db
    .insertInto('appleTokens')
    .values({ userId, clientId, token })
    .onConflict((conflict) => conflict.columns(['userId', 'clientId']).doUpdateSet({ token }))
    .execute();
}

/** Parts the tokens from their account and leaves them to a job, so that no deletion waits for Apple. */
export async function giveUpAppleTokens({ db, clock }: Services, userId: string): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('appleTokens')
    .set({ userId: null, revokeAt: clock.now() })
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await queueJob(db, 'revokeApple');
}

export async function revokeAppleTokens({ db, clock, log, apple }: Services): Promise<void> {
  const now = clock.now();
  // The next attempt is booked first, which also keeps other processes off these rows.
  const due = await db
    .updateTable('appleTokens')
    .set((eb) => ({ revokeAt: addMinutes(now, RETRY_MINUTES), attempts: eb('attempts', '+', 1) }))
    .where('revokeAt', '<=', now)
    .returning(['id', 'clientId', 'token', 'attempts'])
    .execute();

  for (const { id, attempts, ...token } of due) {
    try {
      if (!apple) throw new Error('APPLE_PRIVATE_KEY is not set');
      await apple.revoke(token, clock.now());
    } catch (error) {
      log.warn({ err: error, attempts }, 'Apple did not revoke a token');
      if (attempts < MOST_ATTEMPTS) continue;
    }
    await db.deleteFrom('appleTokens').where('id', '=', id).execute();
  }
}
