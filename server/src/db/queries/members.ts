import { Refusal } from '@tikir/core/contract/refusal';
import { compareNames } from '@tikir/core/text/letters';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../database';
import { refuseOn } from '../errors';
import type { Tables } from '../tables';
import type { MemberRow } from '../tables/accounts';

export const refuseTakenUsername = refuseOn(
  'one_username',
  new Refusal('username_taken', { field: 'username' }),
);

/** For a query on `users`: false for the trace that an owner's deleted account leaves in history. */
export const CAN_SIGN_IN = sql<boolean>`(users.subject is not null or users.password_hash is not null)`;

type MemberQuery<Row> = SelectQueryBuilder<Tables, 'members', Row>;

/** Everyone in the workspace, deactivated people too, by name. */
export async function listMembers(db: Database, workspaceId: string): Promise<MemberRow[]> {
  const members = await db
    .selectFrom('members')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .execute();
  return members.sort((a, b) => compareNames(a.displayName, b.displayName));
}

export function activeManagers(db: Database): MemberQuery<object> {
  return db.selectFrom('members').where('role', '=', 'manager').where('active', '=', true);
}

/** A subquery, for `.where('workspaceId', 'in', …)`. */
export function workspacesManagedBy(
  db: Database,
  userId: string,
): MemberQuery<{ workspaceId: string }> {
  return activeManagers(db).select('workspaceId').where('userId', '=', userId);
}

export async function activeManagerIds(db: Database, workspaceId: string): Promise<string[]> {
  const managers = await activeManagers(db)
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .execute();
  return managers.map(({ id }) => id);
}

export function findMember(db: Database, workspaceId: string, id: string): Promise<MemberRow> {
  return db
    .selectFrom('members')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}
