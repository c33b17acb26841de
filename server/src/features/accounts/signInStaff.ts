import type { Instant } from '@tikir/core/calendar/instants';
import type { SignInReply, StaffSignIn } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { passwordMatches } from './passwords';
import { startSession } from './sessions';
import { forgiveAttempt, takeAttempt } from './signInAttempts';

const MOST_ACCOUNTS_TRIED = 5;

interface Candidate {
  id: string;
  passwordHash: string;
  active: boolean;
}

// In any workspace: a phone may remember the code of a branch that its person has since left.
const IS_ACTIVE = sql<boolean>`exists (select from members where user_id = users.id and active)`;

function findCandidates(db: Database, input: StaffSignIn): Promise<Candidate[]> {
  let query = db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['users.id', 'users.passwordHash', IS_ACTIVE.as('active')])
    .where('members.username', '=', input.username)
    .where('users.passwordHash', 'is not', null)
    .$narrowType<{ passwordHash: NotNull }>()
    .groupBy('users.id')
    .limit(MOST_ACCOUNTS_TRIED + 1);
  if (input.workspaceId) query = query.where('workspaces.id', '=', input.workspaceId);
  if (input.workspaceCode) query = query.where('workspaces.code', '=', input.workspaceCode);
  return query.execute();
}

/** A code may be mistyped, or remembered by a phone after its workspace was deleted. */
async function checkCodeExists(db: Database, code: string): Promise<void> {
  await db
    .selectFrom('workspaces')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal('unknown_code', { field: 'workspaceCode' }));
}

async function withPassword(candidates: Candidate[], password: string): Promise<Candidate[]> {
  const matches = await Promise.all(
    candidates.map((candidate) => passwordMatches(candidate.passwordHash, password)),
  );
  return candidates.filter((_, index) => matches[index]);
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
  const candidates = await findCandidates(db, input);
  if (candidates.length > MOST_ACCOUNTS_TRIED) throw new Refusal('workspace_required');

  const attempt = { username: input.username, address };
  if (!(await takeAttempt(db, attempt, now))) throw new Refusal('too_many_sign_ins');
  if (input.workspaceCode) await checkCodeExists(db, input.workspaceCode);
  // An unknown username takes as long to refuse as a wrong password does.
  if (candidates.length === 0) await hashPassword(input.password);
  const [account, another] = await withPassword(candidates, input.password);
  if (!account) throw new Refusal('wrong_credentials');
  await forgiveAttempt(db, attempt);

  // A right password was tried on the namesakes too. Unlimited, that would be a way to guess theirs.
  const amongNamesakes = { ...attempt, address: `${address} among namesakes` };
  const triedThemTooOften = candidates.length > 1 && !(await takeAttempt(db, amongNamesakes, now));
  if (another || triedThemTooOften) throw new Refusal('workspace_required');
  if (!account.active) throw new Refusal('account_disabled');
  return startUnlessReset(db, account, now);
}
