import { addMinutes, addSeconds, type Instant } from '@tikir/core/calendar/instants';
import type { Services } from '../../context/services';
import type { Database } from '../../db/database';
import { queueJob } from '../../db/jobQueue';
import { claimDeliveries, dueDeliveries, recordAttempts } from '../deliveries/deliveries';
import { prepareDeliveries } from '../deliveries/prepareDeliveries';
import { sendToTelegram } from './sendToTelegram';

// Telegram allows about 30 messages a second, and one a second to each chat.
// The rest of the 30 is left for the bot's answers to presses and replies.
const ROUND_SIZE = 25;
const ROUND_MS = 1000;
const OLDEST_CONSIDERED = 500;
/** A longer one was set by a clock that has since been put back. */
const LONGEST_PAUSE_MIN = 60;

/** Starts a round if no process has in the last second. If not, returns how long to wait. */
async function takeTurn(db: Database, now: Instant): Promise<{ waitMs: number }> {
  const taken = await db
    .updateTable('telegramPace')
    .set({ nextRoundAt: addSeconds(now, ROUND_MS / 1000) })
    .where((eb) =>
      eb('nextRoundAt', '<=', now).or('nextRoundAt', '>', addMinutes(now, LONGEST_PAUSE_MIN)),
    )
    .executeTakeFirst();
  if (taken.numUpdatedRows > 0) return { waitMs: 0 };
  const { nextRoundAt } = await db.selectFrom('telegramPace').selectAll().executeTakeFirstOrThrow();
  return { waitMs: Date.parse(nextRoundAt) - Date.parse(now) };
}

function claimOnePerChat(db: Database, now: Instant): Promise<string[]> {
  const oldest = dueDeliveries(db, 'telegram', now)
    .select(['memberId', 'dueAt'])
    .orderBy('dueAt')
    .limit(OLDEST_CONSIDERED);
  const firstOfEachChat = db
    .selectFrom(oldest.as('oldest'))
    .innerJoin('members', 'members.id', 'oldest.memberId')
    .distinctOn('telegramChatId')
    .select(['messageId', 'dueAt'])
    .orderBy('telegramChatId')
    .orderBy('dueAt');
  const round = db
    .selectFrom(firstOfEachChat.as('first'))
    .select('messageId')
    .orderBy('dueAt')
    .limit(ROUND_SIZE);
  return claimDeliveries(db, 'telegram', now, round);
}

/** Sends one second's worth of the due Telegram messages of all workspaces. */
export async function sendTelegramRound(services: Services): Promise<void> {
  const { db } = services;
  const now = services.clock.now();
  if (!(await dueDeliveries(db, 'telegram', now).limit(1).executeTakeFirst())) return;

  const { waitMs } = await takeTurn(db, now);
  // Queued before sending, so that the next round does not wait for a message that hangs.
  await queueJob(db, 'telegram', { delayMs: waitMs || ROUND_MS });
  if (waitMs !== 0) return;

  const messages = await prepareDeliveries(services, 'telegram', await claimOnePerChat(db, now));
  await Promise.all(
    messages.map(async (message) =>
      recordAttempts(services, 'telegram', [await sendToTelegram(services, message)]),
    ),
  );
}
