import type { Instant } from '@tikir/core/calendar/instants';
import type { StaffSignIn } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../db/database';
import { passwordMatches } from './passwords';

const MOST_ACCOUNTS_TRIED = 5;

/** An account that a sign-in's username, and its code if it has one, could mean. */
export interface Candidate {
  id: string;
  passwordHash: string;
  formerTemporaryHash: string | null;
  passwordResetAt: Instant | null;
  active: boolean;
  forClients: boolean;
}

// In any workspace: a phone may remember the code of a branch that its person has since left.
const IS_ACTIVE = sql<boolean>`exists (select from members where user_id = users.id and active)`;

export async function findCandidates(db: Database, input: StaffSignIn): Promise<Candidate[]> {
  let query = db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(['users.id', 'passwordHash', 'formerTemporaryHash', 'passwordResetAt'])
    .select(IS_ACTIVE.as('active'))
    .select(sql<boolean>`every(workspaces.for_clients)`.as('forClients'))
    .where('members.username', '=', input.username)
    .where('users.passwordHash', 'is not', null)
    .$narrowType<{ passwordHash: NotNull }>()
    .groupBy('users.id')
    .limit(MOST_ACCOUNTS_TRIED + 1);
  if (input.workspaceId) query = query.where('workspaces.id', '=', input.workspaceId);
  if (input.workspaceCode) query = query.where('workspaces.code', '=', input.workspaceCode);

  const candidates = await query.execute();
  if (candidates.length > MOST_ACCOUNTS_TRIED) throw new Refusal('workspace_required');
  return candidates;
}

export async function withPassword(
  candidates: Candidate[],
  which: 'passwordHash' | 'formerTemporaryHash',
  password: string,
): Promise<Candidate[]> {
  const matches = await Promise.all(
    candidates.map(({ [which]: hash }) => hash !== null && passwordMatches(hash, password)),
  );
  return candidates.filter((_, index) => matches[index]);
}
