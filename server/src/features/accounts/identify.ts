import type { Day } from '@tikir/core/calendar/days';
import { MINUTES_IN_DAY, minutesBetween, type Instant } from '@tikir/core/calendar/instants';
import { Refusal } from '@tikir/core/contract/refusal';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import type { MemberRow, WorkspaceRow } from '../../db/tables/accounts';
import { stampOf, type Stamps } from '../news/readNews';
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
  stamps: Stamps;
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
      .select(WORKSPACE_COLUMNS)
      .select((eb) => [
        'sessions.userId',
        'sessions.lastUsedAt',
        eb.fn.toJson('members').$castTo<MemberRow | null>().as('member'),
        // Most calls ask for nothing else, and so need no second query.
        stampOf('agenda', eb.ref('members.id')).as('agenda'),
        stampOf('inbox', eb.ref('members.id')).as('inbox'),
        stampOf('team', sql`case when role = 'manager' then workspaces.id end`).as('team'),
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
  token: string,
  workspaceId: string | null,
  now: Instant,
): Promise<Identified> {
  const tokenHash = hashToken(token);
  const [found] = await findSession(db, { tokenHash, workspaceId });
  if (!found || found.lastUsedAt < oldestLiveUse(now)) throw new Refusal('not_signed_in');

  const { userId, lastUsedAt, member, agenda, inbox, team, ...workspace } = found;
  // Noting use once a day keeps a write out of nearly every call.
  if (minutesBetween(lastUsedAt, now) > MINUTES_IN_DAY) await noteUse(db, tokenHash, now);
  return {
    session: { tokenHash, userId },
    member,
    workspace: member && (workspace as WorkspaceRow),
    stamps: { agenda, inbox, team },
  };
}
