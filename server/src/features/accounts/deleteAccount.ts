import type { Instant } from '@tikir/core/calendar/instants';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import type { MemberRow } from '../../db/tables/accounts';
import { lockChecklists } from '../../locking/locks';
import { startRevision } from '../../locking/reviseWorkspace';
import { followMemberActivity } from '../tasks/followMemberActivity';
import { forgetChats } from '../telegram/linking';
import { giveUpAppleTokens } from './appleTokens';
import { dropUnusedLogins } from './dropUnusedLogins';
import { listManagedAlone } from './listManagedAlone';
import { endSessions } from './sessions';

/** Their row stays, deactivated, because the workspace's history names them. */
async function leaveWorkspace(trx: Transaction, member: MemberRow, now: Instant): Promise<void> {
  const current = await startRevision(trx, member.workspaceId, now);
  await trx.updateTable('members').set({ active: false }).where('id', '=', member.id).execute();
  await forgetChats(trx, 'id', member.id);
  await followMemberActivity(trx, current, { ...member, active: false });
}

/** Returns the user's memberships. */
async function lockWorkspacesOf(trx: Transaction, userId: string): Promise<MemberRow[]> {
  const members = await trx
    .selectFrom('members')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('workspaceId')
    .execute();
  for (const { workspaceId } of members) await lockChecklists(trx, workspaceId);
  return members;
}

/** Deletes an owner's account. It takes no workspace with it, and leaves none without a manager. */
export function deleteAccount(services: Services, userId: string): Promise<void> {
  return services.db.transaction().execute(async (trx) => {
    // Locked before the check, so that the other manager can't step down meanwhile.
    await lockWorkspacesOf(trx, userId);
    const { provider } = await trx
      .selectFrom('users')
      .select('provider')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
    if (!provider) throw new Refusal('staff_account_stays');

    // Until their row was locked, they could still join another.
    const members = await lockWorkspacesOf(trx, userId);
    const [managedAlone] = await listManagedAlone(trx, userId);
    if (managedAlone) throw new Refusal('only_manager', { values: { name: managedAlone.name } });

    for (const member of members) await leaveWorkspace(trx, member, services.clock.now());
    await trx
      .updateTable('workspaces')
      .set({ createdBy: null })
      .where('createdBy', '=', userId)
      .execute();
    await giveUpAppleTokens({ ...services, db: trx }, userId);
    await endSessions({ ...services, db: trx }, (eb) => eb('userId', '=', userId));
    await trx
      .updateTable('users')
      .set({ subject: null, name: null, language: null })
      .where('id', '=', userId)
      .execute();
    await dropUnusedLogins(trx, [userId]);
  });
}
