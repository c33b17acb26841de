import type { Instant } from '@tikir/core/calendar/instants';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import type { AgendaStamp, News } from '@tikir/core/contract/news';
import { Refusal } from '@tikir/core/contract/refusal';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { isUseNoted, type Caller, type Credentials } from '../../context/caller';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import type { Tables } from '../../db/tables';

// A change can commit after a later one, so the newest alone would not show that it had come.
const NEWEST_COUNTED = 10;

/** A number that changes whenever the reader has news on the topic. */
function stampOf(
  topic: Tables['news']['topic'],
  readerId: Expression<unknown>,
): RawBuilder<number> {
  return sql<number>`(
    select coalesce(sum(sequence), 0)::bigint from (
      select sequence from news where reader_id = ${readerId} and topic = ${sql.lit(topic)}
      order by sequence desc limit ${sql.lit(NEWEST_COUNTED)}) as newest)`;
}

/** For a query on `members`. */
const STAMPS = [
  stampOf('agenda', sql`members.id`).as('agenda'),
  stampOf('inbox', sql`members.id`).as('inbox'),
  stampOf('team', sql`case when role = 'manager' then workspace_id end`).as('team'),
] as const;

const selectStamps = prepared((db, given: Given<{ memberId: string }>) =>
  db.selectFrom('members').select(STAMPS).where('id', '=', given('memberId')),
);

export async function readNews(db: Database, { member, today }: Caller): Promise<News> {
  const [stamps] = await selectStamps(db, { memberId: member.id });
  if (!stamps) throw new Refusal('workspace_not_found');
  return { day: today, ...stamps };
}

const selectStampsOfSession = prepared((db, given: Given<Credentials>) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.userId', 'sessions.userId')
    .innerJoin('workspaces', 'workspaces.id', 'workspaceId')
    .select([...STAMPS, 'lastUsedAt', 'timeZone', 'dayStartsAt', 'openedDay'])
    .where('tokenHash', '=', given('tokenHash'))
    .where('workspaceId', '=', given('workspaceId'))
    .where('active', 'is', true),
);

/** The same in one query, sign-in and all. Null if the caller must be refused, or their use or day stored first. */
export async function readNewsAtOnce(
  db: Database,
  credentials: Credentials,
  now: Instant,
): Promise<News | null> {
  const [found] = await selectStampsOfSession(db, credentials);
  if (!found || !isUseNoted(found.lastUsedAt, now)) return null;
  if (found.openedDay !== workingDayAt(found, now)) return null;
  const { openedDay: day, agenda, inbox, team } = found;
  return { day, agenda, inbox, team };
}

/** The agenda's stamp in each of a user's workspaces, so that a phone reads only those that changed. */
export function listAgendaStamps(db: Database, userId: string): Promise<AgendaStamp[]> {
  return db
    .selectFrom('members')
    .select(['workspaceId', stampOf('agenda', sql.ref('members.id')).as('stamp')])
    .where('userId', '=', userId)
    .where('active', '=', true)
    .execute();
}

/** For a query on `news`: whether a row is too old to be part of any stamp. */
export const IS_SUPERSEDED = sql<boolean>`exists (
  select from news as newer
  where (newer.reader_id, newer.topic) = (news.reader_id, news.topic) and newer.sequence > news.sequence
  offset ${sql.lit(NEWEST_COUNTED - 1)})`;
