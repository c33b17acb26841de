import type { Instant } from '@tikir/core/calendar/instants';
import type { SignInReply, StaffSignIn } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Services } from '../../context/services';
import type { Database } from '../../db/database';
import { findCandidates, withPassword, type Candidate } from './candidates';
import { spellingsOf } from './passwords';
import { startSession } from './sessions';
import { forgiveAttempt, takeAttempt, windowStart, type SignInAttempt } from './signInAttempts';

/** A code may be mistyped, or remembered by a phone after its workspace was deleted. */
async function checkCodeExists(db: Database, code: string): Promise<void> {
  await db
    .selectFrom('workspaces')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_code', { field: 'workspaceCode' }));
}

/**
 * A reset lifts a lockout by giving that one account attempts of its own. Clearing the username's
 * count instead would let anyone guess at a namesake without end, by resetting a login of theirs.
 */
async function takeAttemptsAfterReset(
  db: Database,
  candidates: Candidate[],
  address: string,
  now: Instant,
): Promise<SignInAttempt[]> {
  const taken: SignInAttempt[] = [];
  for (const { id, passwordResetAt } of candidates) {
    const attempt: SignInAttempt = { kind: 'afterReset', userId: id, address };
    const wasJustReset = passwordResetAt !== null && passwordResetAt > windowStart(now);
    if (wasJustReset && (await takeAttempt(db, attempt, now))) taken.push(attempt);
  }
  return taken;
}

function mayOpen(attempts: SignInAttempt[], { id }: Candidate): boolean {
  return attempts.some((attempt) => attempt.kind !== 'afterReset' || attempt.userId === id);
}

/** A reset that came while the password was being checked must end this sign-in too. */
function startUnlessReset(db: Database, account: Candidate, now: Instant): Promise<SignInReply> {
  return db.transaction().execute(async (trx) => {
    await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new Refusal('wrong_credentials'));
    return startSession(trx, account.id, now);
  });
}

export async function signInStaff(
  { db, hashPassword }: Services,
  input: StaffSignIn,
  address: string,
  now: Instant,
): Promise<SignInReply> {
  const { username, password } = input;
  const candidates = await findCandidates(db, input);

  const attempts = await takeAttemptsAfterReset(db, candidates, address, now);
  const byUsername: SignInAttempt = { kind: 'signIn', username, address };
  if (await takeAttempt(db, byUsername, now)) attempts.push(byUsername);
  if (attempts.length === 0) throw new Refusal('too_many_sign_ins');

  if (input.workspaceCode) await checkCodeExists(db, input.workspaceCode);
  // An unknown username takes as long to refuse as a wrong password does.
  if (candidates.length === 0) await Promise.all(spellingsOf(password).map(hashPassword));
  const matching = await withPassword(candidates, 'passwordHash', password);
  const account = matching.find((candidate) => mayOpen(attempts, candidate));
  if (!account) throw new Refusal('wrong_credentials');
  for (const attempt of attempts) await forgiveAttempt(db, attempt);

  const namesakes = candidates.filter((candidate) => candidate !== account);
  if (namesakes.length > 0) {
    // A right password is tried on the namesakes too. Unlimited, that would be a way to guess theirs.
    const mayTryThem = await takeAttempt(db, { kind: 'amongNamesakes', username, address }, now);
    // Or a namesake who typed their old details would be let in here.
    const formerlyMatching = await withPassword(namesakes, 'formerTemporaryHash', password);
    if (!mayTryThem || matching.length + formerlyMatching.length > 1)
      throw new Refusal('workspace_required');
  }
  if (!account.active) throw new Refusal('account_disabled', { forClients: account.forClients });
  return startUnlessReset(db, account, now);
}
