import { addMinutes, MINUTES_IN_DAY, type Instant } from '@tikir/core/calendar/instants';
import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../context/services';
import type { Database } from '../db/database';
import { clearSpentJobs } from '../db/jobQueue';
import type { Tables } from '../db/tables';
import { endSessions, oldestLiveUse } from '../features/accounts/sessions';
import { IS_SUPERSEDED } from '../features/news/readNews';

// Well past the 7 days in which a queued action may still arrive.
const ACTION_DAYS = 30;
const MESSAGE_DAYS = 60;
const NEWS_DAYS = 1;

const BATCH_ROWS = 50_000;

/** In batches, so that no backlog is too large. It skips locked rows, and so never deadlocks with a deletion. */
async function clear(db: Database, table: keyof Tables, isOld: RawBuilder<boolean>): Promise<void> {
  const batch = sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)} where ${isOld} limit ${BATCH_ROWS} for update skip locked))`;
  const { numAffectedRows } = await batch.execute(db);
  if (Number(numAffectedRows) === BATCH_ROWS) await clear(db, table, isOld);
}

export async function cleanUp(services: Services): Promise<void> {
  const { db } = services;
  const now = services.clock.now();
  const daysAgo = (days: number): Instant => addMinutes(now, -days * MINUTES_IN_DAY);

  await endSessions(services, (eb) => eb('lastUsedAt', '<', oldestLiveUse(now)));
  await clear(db, 'signInAttempts', sql`first_at < ${daysAgo(1)}`);
  await clear(db, 'telegramLinkTokens', sql`expires_at < ${now}`);
  await clear(db, 'actions', sql`created_at < ${daysAgo(ACTION_DAYS)}`);
  for (const table of ['reminderLog', 'messages', 'telegramThreads'] as const) {
    await clear(db, table, sql`created_at < ${daysAgo(MESSAGE_DAYS)}`);
  }
  await clear(db, 'news', sql`created_at < ${daysAgo(NEWS_DAYS)} and ${IS_SUPERSEDED}`);
  await clearSpentJobs(db);
}
