import { isDeepStrictEqual } from 'node:util';
import type { Member, MemberChanges } from '@tikir/core/contract/members';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Database, Transaction } from '../../db/database';
import {
  activeManagerIds,
  CAN_SIGN_IN,
  findMember,
  refuseTakenUsername,
} from '../../db/queries/members';
import type { WorkspaceRow } from '../../db/tables/accounts';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { sendRecentAnnouncements } from '../announcements/sendAnnouncement';
import { followMemberHours } from '../shifts/stopClocks';
import { followMemberActivity } from '../tasks/followMemberActivity';
import { resetPassword } from './resetPassword';

function isActiveManager({ role, active }: Member): boolean {
  return role === 'manager' && active;
}

async function checkMayStepDown(
  trx: Transaction,
  workspace: WorkspaceRow,
  manager: Member,
): Promise<void> {
  if (manager.userId === workspace.createdBy) throw new Refusal('creator_stays');
  const managerIds = await activeManagerIds(trx, workspace.id);
  if (managerIds.length === 1) throw new Refusal('last_manager');
}

async function checkMayComeBack(trx: Database, { userId }: Member): Promise<void> {
  const elsewhere = trx
    .selectFrom('members')
    .select('id')
    .where((eb) => eb.and({ userId, active: true }));
  const { passwordIsTemporary, worksElsewhere } = await trx
    .selectFrom('users')
    .select((eb) => ['passwordIsTemporary', eb.exists(elsewhere).as('worksElsewhere')])
    .where('id', '=', userId)
    .where(CAN_SIGN_IN)
    .executeTakeFirstOrThrow(() => new Refusal('account_deleted'));
  // Another branch's manager may have reset it meanwhile, and could then sign in here as them.
  if (passwordIsTemporary && worksElsewhere) throw new Refusal('their_password_first');
}

export async function updateMember(
  services: Services,
  caller: Caller,
  id: string,
  { password, ...changes }: MemberChanges,
): Promise<Member> {
  const passwordHash = password && (await services.hashPassword(password));

  return reviseWorkspace(services.db, caller, async (trx, current) => {
    const before = await findMember(trx, current.workspace.id, id);
    const member = { ...before, ...changes };
    if (!before.username && (changes.username || password))
      throw new Refusal('owner_has_no_password');
    if (isActiveManager(before) && !isActiveManager(member))
      await checkMayStepDown(trx, current.workspace, before);
    if (member.active && !before.active) await checkMayComeBack(trx, before);

    const { displayName, username, role, active } = member;
    await trx
      .updateTable('members')
      .set({ displayName, username, role, active })
      .where('id', '=', id)
      .execute()
      .catch(refuseTakenUsername);
    if (active !== before.active) await followMemberHours(trx, current, member);
    if (!isDeepStrictEqual(member, before)) await followMemberActivity(trx, current, member);
    if (active && !before.active)
      await sendRecentAnnouncements({ ...services, db: trx }, current, id);
    if (passwordHash)
      await resetPassword({ ...services, db: trx }, caller.member, member, passwordHash);
    return member;
  });
}
