import { Refusal } from '@tikir/core/contract/refusal';
import { LIMITS } from '@tikir/core/limits';
import type { Insertable } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { refuseTakenUsername } from '../../db/queries/members';
import type { Tables } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import { sendRecentAnnouncements } from '../announcements/sendAnnouncement';
import { followMemberActivity } from '../tasks/followMemberActivity';

/**
 * Gives a login a place in the workspace. Call it inside `reviseWorkspace`, so that two additions
 * can't both take the last place.
 */
export async function admitMember(
  services: Services<Transaction>,
  current: WorkspaceNow,
  person: Omit<Insertable<Tables['members']>, 'workspaceId'>,
): Promise<MemberRow> {
  const trx = services.db;
  const workspaceId = current.workspace.id;
  const { count } = await trx
    .selectFrom('members')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.members) throw new Refusal('too_many_members');

  const member = await trx
    .insertInto('members')
    .values({ ...person, workspaceId })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseTakenUsername);
  await sendRecentAnnouncements(services, current, member.id);
  await followMemberActivity(trx, current, member);
  return member;
}
