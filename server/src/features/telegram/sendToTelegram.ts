import { addSeconds } from '@tikir/core/calendar/instants';
import { invitesReply } from '@tikir/core/contract/messages';
import { translator } from '@tikir/core/text/translate';
import { GrammyError } from 'grammy';
import { sql } from 'kysely';
import type { Services } from '../../context/services';
import type { DeliveryAttempt } from '../deliveries/deliveries';
import { asksForTasks, type Outgoing } from '../deliveries/prepareDeliveries';
import { reminderButtons } from './buttons';
import { saveThread } from './threads';

const FIRST_RETRY_SECONDS = 20;
const LONGEST_RETRY_SECONDS = 600;

async function afterFailure(
  { db, clock }: Services,
  message: Outgoing,
  error: unknown,
): Promise<DeliveryAttempt> {
  const { messageId } = message;
  const status = error instanceof GrammyError ? error.error_code : null;

  if (
    error instanceof GrammyError &&
    (status === 403 || /chat not found/.test(error.description))
  ) {
    await db
      .updateTable('members')
      .set({ telegramChatId: null, telegramBlocked: true })
      .where('telegramChatId', '=', message.telegramChatId)
      .execute();
    return { messageId, state: 'failed', reason: 'blocked' };
  }
  if (status === 400) return { messageId, state: 'failed', reason: 'rejected' };

  const askedToWait = error instanceof GrammyError ? error.parameters.retry_after : undefined;
  if (askedToWait) {
    const resumeAt = addSeconds(clock.now(), askedToWait);
    await db
      .updateTable('telegramPace')
      .set({ nextRoundAt: sql`greatest(next_round_at, ${resumeAt})` })
      .execute();
  }
  const backOff = Math.min(
    FIRST_RETRY_SECONDS * 2 ** (message.attempts - 1),
    LONGEST_RETRY_SECONDS,
  );
  return {
    messageId,
    state: 'waiting',
    reason: 'unreachable',
    retryInSeconds: askedToWait ?? backOff,
  };
}

/** Makes one attempt. The text goes with no `parse_mode`, so that a title stays exactly as typed. */
export async function sendToTelegram(
  services: Services,
  message: Outgoing,
): Promise<DeliveryAttempt> {
  const { db, clock, log, telegram } = services;
  const { messageId, memberId, stillOpen, telegramChatId: chatId } = message;
  if (!telegram || !chatId) return { messageId, state: 'skipped', reason: 'not_linked' };
  const buttons =
    asksForTasks(message) && stillOpen.length > 0
      ? reminderButtons(translator(message.language), messageId, stillOpen)
      : undefined;

  let telegramMessageId: number;
  try {
    const sent = await telegram.api.sendMessage(
      Number(chatId),
      `${message.title}\n${message.body}`,
      { reply_markup: buttons },
    );
    telegramMessageId = sent.message_id;
  } catch (error) {
    log.warn({ err: error, messageId }, 'Telegram did not take a message');
    return afterFailure(services, message, error);
  }

  const takesReplies = invitesReply(message.kind);
  if (buttons || takesReplies) {
    const instanceIds = buttons ? stillOpen.map(({ id }) => id) : message.instanceIds;
    await saveThread(db, {
      chatId,
      telegramMessageId,
      memberId,
      instanceIds,
      takesReplies,
      createdAt: clock.now(),
    });
  }
  return { messageId, state: 'sent', reason: null };
}
