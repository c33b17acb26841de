import type { Instant } from '@tikir/core/calendar/instants';
import { Refusal } from '@tikir/core/contract/refusal';
import { isUseNoted, type Credentials, type Session } from '../../context/caller';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import type { MemberRow, WorkspaceRow } from '../../db/tables/accounts';
import { oldestLiveUse } from './sessions';

interface Identified {
  session: Session;
  member: MemberRow | null;
  workspace: WorkspaceRow | null;
}

const WORKSPACE_COLUMNS = [
  'workspaces.id',
  'code',
  'name',
  'timeZone',
  'language',
  'lateGraceMin',
  'summaryTime',
  'dayStartsAt',
  'forClients',
  'createdBy',
  'createdAt',
  'revision',
  'openedDay',
  'rungTimes',
  'summaryDay',
  'dueAt',
  'sweptAt',
] as const;

const findSession = prepared((db, given: Given<Credentials>) =>
  db
    .selectFrom('sessions')
    .leftJoin('members', (join) =>
      join
        .onRef('members.userId', '=', 'sessions.userId')
        .on('members.workspaceId', '=', given('workspaceId')),
    )
    .leftJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select(WORKSPACE_COLUMNS)
    .select((eb) => [
      'sessions.userId',
      'sessions.lastUsedAt',
      eb.fn.toJson('members').$castTo<MemberRow | null>().as('member'),
    ])
    .where('tokenHash', '=', given('tokenHash')),
);

/** A session that is being ended is skipped, so that no read waits for that. */
async function noteUse(db: Database, tokenHash: string, now: Instant): Promise<void> {
  const unlessLocked = db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .forNoKeyUpdate()
    .skipLocked();
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('tokenHash', '=', unlessLocked)
    .execute();
}

/** The token's session, with its person's place in the workspace if they have one. */
export async function identify(
  db: Database,
  { tokenHash, workspaceId }: Credentials,
  now: Instant,
): Promise<Identified> {
  const [found] = await findSession(db, { tokenHash, workspaceId });
  if (!found || found.lastUsedAt < oldestLiveUse(now)) throw new Refusal('not_signed_in');

  const { userId, lastUsedAt, member, ...workspace } = found;
  if (!isUseNoted(lastUsedAt, now)) await noteUse(db, tokenHash, now);
  return {
    session: { tokenHash, userId },
    member,
    workspace: member && (workspace as WorkspaceRow),
  };
}
