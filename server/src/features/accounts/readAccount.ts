import { byId } from '@tikir/core/collections';
import type { Account, Membership } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import { compareNames } from '@tikir/core/text/letters';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import type { Services } from '../../services';
import type { Session } from './identify';

/** The workspaces in which the user is an active member, by name. */
export async function listMemberships(db: Database, userId: string): Promise<Membership[]> {
  const members = await db.selectFrom('members').selectAll().where('userId', '=', userId).execute();
  const active = members.filter((member) => member.active);
  const isDisabledStaff = active.length === 0 && members.some((member) => member.username);
  if (isDisabledStaff) throw new Refusal('account_disabled');

  const ids = active.map((member) => member.workspaceId);
  const workspaces = byId(
    await db.selectFrom('workspaces').selectAll().where('id', '=', anyOf(ids)).execute(),
  );
  return active
    .flatMap((member) => {
      const workspace = workspaces.get(member.workspaceId);
      return workspace ? [{ workspace, member }] : [];
    })
    .sort((a, b) => compareNames(a.workspace.name, b.workspace.name));
}

export async function readAccount({ db, push }: Services, session: Session): Promise<Account> {
  const { deviceToken, ...user } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'name', 'provider', 'language', 'passwordIsTemporary', 'deviceToken'])
    .where('tokenHash', '=', session.tokenHash)
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
  const registration = deviceToken ? 'registered' : 'available';
  return {
    ...user,
    memberships: await listMemberships(db, session.userId),
    push: push ? registration : 'unavailable',
  };
}
