import type { Instance } from '@tikir/core/contract/instances';
import { Refusal } from '@tikir/core/contract/refusal';
import type { ForceReply, InlineKeyboardMarkup } from 'grammy/types';
import type { Caller } from '../../context/caller';
import type { ActionKey } from '../../locking/runOnce';
import { inItsTurn } from '../../locking/turns';
import type { ActionRequest } from '../instances/actionAsMade';
import { actOnInstance } from '../instances/actOnInstance';
import { INSTANCE_COLUMNS } from '../instances/queries';
import { callerIn, type Chat } from './chatCaller';
import { saveThread } from './threads';

/** Telegram sends an update again when it misses our answer. Its `update_id` is not unique. */
export function keyOf({ context, chatId }: Chat): ActionKey {
  const id = context.callbackQuery ? `press ${context.callbackQuery.id}` : `reply ${context.msgId}`;
  return { id: `telegram ${chatId} ${id}`, path: 'telegram' };
}

interface Words {
  text: string;
  instanceIds: string[];
  markup?: InlineKeyboardMarkup | ForceReply;
  note?: string;
  takesReplies?: boolean;
}

/** Says something about tasks, in a message to which the person can reply. */
export async function say(
  { services, context, chatId }: Chat,
  caller: Caller,
  { text, markup, ...about }: Words,
): Promise<void> {
  const sent = await context.api.sendMessage(Number(chatId), text, { reply_markup: markup });
  await saveThread(services.db, {
    ...about,
    chatId,
    telegramMessageId: sent.message_id,
    memberId: caller.member.id,
    createdAt: caller.now,
  });
}

export async function ownInstance(
  chat: Chat,
  id: string,
): Promise<{ caller: Caller; instance: Instance }> {
  const instance = await chat.services.db
    .selectFrom('instances')
    .select(INSTANCE_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('telegram_not_yours'));
  return { caller: await callerIn(chat, instance.memberId), instance };
}

/** Changes the pressed message's buttons. The press has taken effect, so a failure here is only logged. */
export async function replaceButtons(
  { services, context }: Chat,
  keep: (buttons: InlineKeyboardMarkup) => InlineKeyboardMarkup | undefined,
): Promise<void> {
  const buttons = context.msg?.reply_markup;
  if (!buttons) return;
  await context
    .editMessageReplyMarkup({ reply_markup: keep(buttons) })
    .catch((error: unknown) => services.log.info({ err: error }, 'could not remove a used button'));
}

export function actFromChat(chat: Chat, caller: Caller, request: ActionRequest): Promise<Instance> {
  return inItsTurn(caller.workspace.id, 'write', () =>
    actOnInstance(chat.services, caller, request, keyOf(chat)),
  );
}
