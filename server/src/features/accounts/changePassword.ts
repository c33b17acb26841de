import type { PasswordChange } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Services } from '../../services';
import type { Session } from './identify';
import { passwordMatches } from './passwords';
import { endSessions } from './sessions';
import { forgiveAttempt, takeAttempt } from './signInAttempts';

/** Replaces the caller's password, and signs them out everywhere else. */
export async function changePassword(
  services: Services,
  { userId, tokenHash }: Session,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { db, clock, hashPassword } = services;
  const { passwordHash: currentHash } = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
  if (!currentHash) throw new Refusal('owner_has_no_password');

  // Counted for the person, from any address: whoever guesses here already holds their phone.
  const attempt = { username: userId, address: 'changing their password' };
  const wrongPassword = new Refusal('wrong_password', { field: 'currentPassword' });
  if (!(await takeAttempt(db, attempt, clock.now()))) throw new Refusal('too_many_guesses');
  if (!(await passwordMatches(currentHash, currentPassword))) throw wrongPassword;
  await forgiveAttempt(db, attempt);

  const passwordHash = await hashPassword(newPassword);
  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('users')
      .set({ passwordHash, passwordIsTemporary: false })
      .where('id', '=', userId)
      // A manager's reset that came meanwhile stands.
      .where('passwordHash', '=', currentHash)
      .returning('id')
      .executeTakeFirstOrThrow(() => wrongPassword);
    await endSessions({ ...services, db: trx }, (eb) =>
      eb('userId', '=', userId).and('tokenHash', '!=', tokenHash),
    );
  });
}
