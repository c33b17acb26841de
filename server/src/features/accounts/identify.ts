import type { Day } from '@tikir/core/calendar/days';
import { minutesBetween, MINUTES_IN_DAY, type Instant } from '@tikir/core/calendar/instants';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import type { MemberRow, WorkspaceRow } from '../../db/tables/accounts';
import { oldestLiveUse } from './sessions';
import { hashToken } from './tokens';

export interface Session {
  tokenHash: string;
  userId: string;
}

/** A workspace at one moment, with that moment's working day already open. */
export interface WorkspaceNow {
  workspace: WorkspaceRow;
  now: Instant;
  today: Day;
}

/** Who is asking, where and when. */
export interface Caller extends WorkspaceNow {
  member: MemberRow;
}

interface Identified {
  session: Session;
  member: MemberRow | null;
  workspace: WorkspaceRow | null;
}

const findSession = prepared(
  (db, given: Given<{ tokenHash: string; workspaceId: string | null }>) =>
    db
      .selectFrom('sessions')
      .leftJoin('members', (join) =>
        join
          .onRef('members.userId', '=', 'sessions.userId')
          .on('members.workspaceId', '=', given('workspaceId')),
      )
      .leftJoin('workspaces', 'workspaces.id', 'members.workspaceId')
      .selectAll('workspaces')
      .select((eb) => [
        'sessions.userId',
        'sessions.lastUsedAt',
        eb.fn.toJson('members').$castTo<MemberRow | null>().as('member'),
      ])
      .where('tokenHash', '=', given('tokenHash')),
);

/** The token's session, with its person's place in the workspace if they have one. */
export async function identify(
  db: Database,
  token: string,
  workspaceId: string | null,
  now: Instant,
): Promise<Identified> {
  const tokenHash = hashToken(token);
  const [found] = await findSession(db, { tokenHash, workspaceId });
  if (!found || found.lastUsedAt < oldestLiveUse(now)) throw new Refusal('not_signed_in');

  const { userId, lastUsedAt, member, ...workspace } = found;
  // Noting use once a day keeps a write out of nearly every call.
  if (minutesBetween(lastUsedAt, now) > MINUTES_IN_DAY) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return {
    session: { tokenHash, userId },
    member,
    workspace: member && (workspace as WorkspaceRow),
  };
}
