import type { Member } from '@tikir/core/contract/members';
import { Refusal } from '@tikir/core/contract/refusal';
import {
  mayDeleteWorkspace,
  workspaceDeletionSchema,
  type WorkspaceDeletion,
} from '@tikir/core/contract/workspaces';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import type { Services } from '../../context/services';
import { anyOf } from '../../db/sql';
import { lockChecklists } from '../../locking/locks';
import { dropUnusedLogins } from '../accounts/dropUnusedLogins';
import { PUSH_TIMEOUT } from '../messages/pushDevices';
import { eraseHistory } from './eraseHistory';

interface MemberPhone {
  memberId: string;
  deviceToken: string | null;
}

/** The workspace is gone by now, so a gateway's failure is only logged. */
async function unregisterPhones({ push, log }: Services, phones: MemberPhone[]): Promise<void> {
  const calls = phones.map(
    ({ memberId, deviceToken }) => deviceToken && push?.unregister(memberId, deviceToken),
  );
  await pTimeout(Promise.all(calls), PUSH_TIMEOUT).catch((error: unknown) => {
    log.warn({ err: error }, "could not unregister a deleted workspace's phones");
  });
}

/** Deletes a workspace, all that it holds, and the staff logins that belonged to it alone. */
export async function deleteWorkspace(
  services: Services,
  { workspaceId, userId }: Member,
  confirmation: WorkspaceDeletion,
): Promise<void> {
  const phones = await services.db.transaction().execute(async (trx) => {
    const workspace = await lockChecklists(trx, workspaceId);
    if (!mayDeleteWorkspace(workspace, userId)) throw new Refusal('creator_deletes');
    workspaceDeletionSchema(workspace.name).parse(confirmation);

    const people = await trx
      .selectFrom('members')
      .leftJoin('sessions', 'sessions.userId', 'members.userId')
      .select(['members.id as memberId', 'members.userId', 'deviceToken'])
      .where('workspaceId', '=', workspaceId)
      .execute();
    const readerIds = [workspaceId, ...people.map(({ memberId }) => memberId)];
    await trx.deleteFrom('news').where('readerId', '=', anyOf(readerIds)).execute();
    // However much it holds, it must be able to go.
    await sql`set local statement_timeout = 0`.execute(trx);
    await trx.deleteFrom('workspaces').where('id', '=', workspaceId).execute();
    const userIds = people.map(({ userId }) => userId);
    await dropUnusedLogins(trx, userIds);
    return people;
  });
  await unregisterPhones(services, phones);
  await eraseHistory(services).catch((error: unknown) => {
    services.log.warn({ err: error }, "a deleted workspace's history is left to the next sweep");
  });
}
