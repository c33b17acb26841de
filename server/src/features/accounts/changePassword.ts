import type { PasswordChange } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import { Semaphore } from 'async-mutex';
import type { Session } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { runOnce, type ActionKey } from '../../locking/runOnce';
import { LAST_TEMPORARY_HASH, passwordMatches } from './passwords';
import { endSessions } from './sessions';
import { forgiveAttempt, takeAttempt, type SignInAttempt } from './signInAttempts';

// A change keeps a connection while it waits to hash, which is long when many are signing in.
const changing = new Semaphore(2);

async function replacePassword(
  services: Services<Transaction>,
  { userId, tokenHash }: Session,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const trx = services.db;
  // Locked, so that a manager's reset arriving now takes its turn before or after.
  const { passwordHash: currentHash } = await trx
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
  if (!currentHash) throw new Refusal('owner_has_no_password');
  if (!(await passwordMatches(currentHash, currentPassword)))
    throw new Refusal('wrong_password', { field: 'currentPassword' });

  await trx
    .updateTable('users')
    .set({
      passwordHash: await services.hashPassword(newPassword),
      passwordIsTemporary: false,
      formerTemporaryHash: LAST_TEMPORARY_HASH,
    })
    .where('id', '=', userId)
    .execute();
  await endSessions(services, (eb) => eb('userId', '=', userId).and('tokenHash', '!=', tokenHash));
}

/** Replaces the caller's password, and signs them out everywhere else. */
export async function changePassword(
  services: Services,
  session: Session,
  change: PasswordChange,
  key: ActionKey | null,
): Promise<void> {
  const { db } = services;
  const { userId } = session;
  const now = services.clock.now();

  const attempt: SignInAttempt = { kind: 'passwordChange', userId };
  if (!(await takeAttempt(db, attempt, now))) throw new Refusal('too_many_guesses');
  await changing.runExclusive(() =>
    runOnce(db, { userId, now }, key, async (trx) => {
      await replacePassword({ ...services, db: trx }, session, change);
      return {};
    }),
  );
  await forgiveAttempt(db, attempt);
}
