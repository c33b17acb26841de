import { Refusal } from '@tikir/core/contract/refusal';
import { LIMITS } from '@tikir/core/limits';
import { compareNames } from '@tikir/core/text/letters';
import type { Insertable } from 'kysely';
import type { Database } from '../../db/database';
import { refuseOn } from '../../db/errors';
import type { Tables } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';

export const refuseTakenUsername = refuseOn(
  'one_username',
  new Refusal('username_taken', { field: 'username' }),
);

/** Everyone in the workspace, deactivated people too, by name. */
export async function listMembers(db: Database, workspaceId: string): Promise<MemberRow[]> {
  const members = await db
    .selectFrom('members')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .execute();
  return members.sort((a, b) => compareNames(a.displayName, b.displayName));
}

export async function activeManagerIds(db: Database, workspaceId: string): Promise<string[]> {
  const managers = await db
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('role', '=', 'manager')
    .where('active', '=', true)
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

/** Call it inside `reviseWorkspace`, so that two additions can't both take the last place. */
export async function insertMember(
  trx: Database,
  member: Insertable<Tables['members']>,
): Promise<MemberRow> {
  const { count } = await trx
    .selectFrom('members')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('workspaceId', '=', member.workspaceId)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.members) throw new Refusal('too_many_members');
  return trx
    .insertInto('members')
    .values(member)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseTakenUsername);
}
