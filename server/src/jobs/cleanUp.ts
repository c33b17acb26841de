import { addMinutes, MINUTES_IN_DAY, type Instant } from '@tikir/core/calendar/instants';
import { endSessions, oldestLiveUse } from '../features/accounts/sessions';
import { IS_SUPERSEDED } from '../features/news/readNews';
import type { Services } from '../services';
import { clearSpentJobs } from './queue';

// Well past the 7 days in which a queued action may still arrive.
const ACTION_DAYS = 30;
const MESSAGE_DAYS = 60;
const NEWS_DAYS = 1;

export async function cleanUp(services: Services): Promise<void> {
  const { db } = services;
  const now = services.clock.now();
  const daysAgo = (days: number): Instant => addMinutes(now, -days * MINUTES_IN_DAY);

  await endSessions(services, (eb) => eb('lastUsedAt', '<', oldestLiveUse(now)));
  await db.deleteFrom('signInAttempts').where('firstAt', '<', daysAgo(1)).execute();
  await db.deleteFrom('telegramLinkTokens').where('expiresAt', '<', now).execute();
  await db.deleteFrom('actions').where('createdAt', '<', daysAgo(ACTION_DAYS)).execute();
  for (const table of ['reminderLog', 'messages', 'telegramThreads'] as const) {
    await db.deleteFrom(table).where('createdAt', '<', daysAgo(MESSAGE_DAYS)).execute();
  }
  await db
    .deleteFrom('news')
    .where('createdAt', '<', daysAgo(NEWS_DAYS))
    .where(IS_SUPERSEDED)
    .execute();
  await clearSpentJobs(db);
}
