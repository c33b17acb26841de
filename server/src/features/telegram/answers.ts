import type { Instance } from '@tikir/core/contract/instances';
import { taskActionSchema } from '@tikir/core/contract/instances';
import { Refusal } from '@tikir/core/contract/refusal';
import { isAnsweredBy } from '@tikir/core/tasks/outcome';
import type { ForceReply, InlineKeyboardMarkup, Message } from 'grammy/types';
import { anyOf } from '../../db/sql';
import type { Caller } from '../accounts/identify';
import { runOnce, type ActionKey } from '../actions/runOnce';
import { actOnInstance } from '../instances/actOnInstance';
import { INSTANCE_COLUMNS, selectInstances } from '../instances/queries';
import { snooze } from '../reminders/snooze';
import { whichTaskButtons } from './buttons';
import { callerIn, type Chat } from './chatCaller';
import { findThread, saveThread } from './threads';

/** Telegram sends an update again when it misses our answer. Its `update_id` is not unique. */
function keyOf({ context, chatId }: Chat): ActionKey {
  const id = context.callbackQuery ? `press ${context.callbackQuery.id}` : `reply ${context.msgId}`;
  return { id: `telegram ${chatId} ${id}`, path: 'telegram' };
}

interface Words {
  text: string;
  instanceIds: string[];
  markup?: InlineKeyboardMarkup | ForceReply;
  note?: string;
}

/** Says something about tasks, in a message to which the person can reply with a note. */
async function say(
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

async function ownInstance(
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

async function saveNote(chat: Chat, id: string, text: string): Promise<string> {
  const { caller, instance } = await ownInstance(chat, id);
  const { note } = taskActionSchema.parse({ note: text });
  const kind = isAnsweredBy(instance, caller.member.id) ? 'note' : 'complete';
  await actOnInstance(chat.services, caller, { id, kind, note }, keyOf(chat));
  const confirmation = chat.t(kind === 'note' ? 'telegram.noteSaved' : 'telegram.doneWithNote', {
    title: instance.title,
  });
  await say(chat, caller, { text: confirmation, instanceIds: [id] });
  return chat.t('common.saved');
}

// Each press returns the few words that Telegram shows over the chat.

export async function pressDone(chat: Chat, id: string): Promise<string> {
  const { caller, instance } = await ownInstance(chat, id);
  const { title } = instance;
  try {
    await actOnInstance(chat.services, caller, { id, kind: 'complete' }, keyOf(chat));
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'note_required')) throw error;
    await say(chat, caller, {
      text: chat.t('telegram.askForNote', { title }),
      instanceIds: [id],
      markup: { force_reply: true },
    });
    return chat.t('refusals.note_required');
  }
  await say(chat, caller, { text: chat.t('telegram.done', { title }), instanceIds: [id] });
  return chat.t('tasks.done');
}

export async function pressSnooze(chat: Chat, messageId: string): Promise<string> {
  const { db } = chat.services;
  const { memberId, instanceIds } = await db
    .selectFrom('messages')
    .select(['memberId', 'instanceIds'])
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow(() => new Refusal('telegram_not_yours'));
  const caller = await callerIn(chat, memberId);
  const open = await selectInstances(db, caller.workspace.id)
    .where('id', '=', anyOf(instanceIds))
    .where('state', '=', 'open')
    .execute();
  if (open.length === 0) return chat.t('telegram.nothingToSnooze');
  await runOnce(db, caller, keyOf(chat), (trx) =>
    snooze(trx, caller, { instanceIds: open.map(({ id }) => id) }),
  );
  return chat.t('reminders.snoozed');
}

/** The answer to "Which task is this note for?" */
export async function pressNote(chat: Chat, id: string): Promise<string> {
  const question = await findThread(chat.services.db, chat.chatId, chat.context.msgId);
  return question?.note ? saveNote(chat, id, question.note) : chat.t('telegram.help');
}

/** A reply to one of the bot's messages about tasks is a note. */
export async function takeReply(
  chat: Chat,
  text: string,
  repliedTo: Message | undefined,
): Promise<void> {
  const { db } = chat.services;
  const thread = await findThread(db, chat.chatId, repliedTo?.message_id);
  if (!thread) {
    await chat.context.reply(chat.t('telegram.help'));
    return;
  }
  const { instanceIds } = thread;
  const [first, second] = instanceIds;
  // A reply to the reminder itself may say why the task can't be done, so the bot asks before ticking.
  if (first && !second && !repliedTo?.reply_markup) {
    await saveNote(chat, first, text);
    return;
  }
  const caller = await callerIn(chat, thread.memberId);
  const { note } = taskActionSchema.parse({ note: text });
  const tasks = await selectInstances(db, caller.workspace.id)
    .where('id', '=', anyOf(instanceIds))
    .orderBy('title')
    .execute();
  await say(chat, caller, {
    text: chat.t(second ? 'telegram.whichTask' : 'telegram.isItDone'),
    instanceIds,
    markup: whichTaskButtons(tasks),
    note: note ?? undefined,
  });
}
