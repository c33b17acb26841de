import type { AgendaStamp, News } from '@tikir/core/contract/news';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

export type Stamps = Omit<News, 'day'>;

// A change can commit after a later one, so the newest alone would not show that it had come.
const NEWEST_COUNTED = 10;

/** A number that changes whenever the reader has news on the topic. */
export function stampOf(
  topic: Tables['news']['topic'],
  readerId: Expression<unknown>,
): RawBuilder<number> {
  return sql<number>`(
    select coalesce(sum(sequence), 0)::bigint from (
      select sequence from news where reader_id = ${readerId} and topic = ${sql.lit(topic)}
      order by sequence desc limit ${sql.lit(NEWEST_COUNTED)}) as newest)`;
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
