import { taskActionSchema, type Instance } from '@tikir/core/contract/instances';
import { keepRefusal, Refusal } from '@tikir/core/contract/refusal';
import { whyUntimely } from '@tikir/core/instances/judgeAction';
import { actionBy } from '@tikir/core/instances/outcome';
import { describeAnswer } from '@tikir/core/tasks/describeReading';
import type { Message } from 'grammy/types';
import type { Caller } from '../../context/caller';
import { anyOf } from '../../db/sql';
import { selectInstances } from '../instances/queries';
import { whichTaskButtons } from './buttons';
import { callerIn, type Chat } from './chatCaller';
import { actFromChat, ownInstance, say } from './conversation';
import { findThread } from './threads';

/** `tooLate` is a tick whose day has ended. Its words are saved as a reply. */
type Kind = 'complete' | 'note' | 'reply' | 'tooLate';

/** Words tick a task that is still owed, become the note of one's own bare tick, and otherwise join its history. */
function kindFor(instance: Instance, caller: Caller): Kind {
  const tick = actionBy(caller, { kind: 'complete', note: null, at: caller.now });
  if (whyUntimely(instance, tick) === 'period_ended')
    return instance.state === 'done' ? 'reply' : 'tooLate';
  if (instance.doneBy !== caller.member.id) return 'complete';
  return instance.note ? 'reply' : 'note';
}

function confirmation({ t }: Chat, kind: Kind, saved: Instance): string {
  const { title } = saved;
  if (kind === 'tooLate') return t('telegram.tooLateToTick', { title });
  if (kind !== 'complete')
    return t(kind === 'note' ? 'telegram.noteSaved' : 'telegram.replySaved', { title });
  if (saved.value === null) return t('telegram.doneWithNote', { title });
  return t(saved.outOfRange ? 'telegram.doneOutOfRange' : 'telegram.doneWithReading', {
    title,
    words: describeAnswer(t, saved),
  });
}

async function saveWords(
  chat: Chat,
  caller: Caller,
  id: string,
  kind: Kind,
  text: string,
): Promise<void> {
  const { note } = taskActionSchema.parse({ note: text });
  const request = { id, kind: kind === 'tooLate' ? 'reply' : kind, note } as const;
  const saved = await actFromChat(chat, caller, request).catch(keepRefusal);
  if (saved instanceof Refusal) {
    if (saved.details.field !== 'note') throw saved;
    // Words that won't do are asked for again, in a message that can be answered.
    return say(chat, caller, {
      text: saved.toReply(chat.t).message,
      instanceIds: [id],
      markup: { force_reply: true },
    });
  }

  // A client's reading stays out of the bot's messages.
  const shown = caller.workspace.forClients ? { ...saved, value: null } : saved;
  await say(chat, caller, {
    text: confirmation(chat, kind, shown),
    instanceIds: [id],
    takesReplies: kind === 'reply',
  });
}

export async function saveNote(chat: Chat, id: string, text: string): Promise<void> {
  const { caller, instance } = await ownInstance(chat, id);
  await saveWords(chat, caller, id, kindFor(instance, caller), text);
}

/** A reply to one of the bot's messages about tasks. */
export async function takeReply(
  chat: Chat,
  text: string,
  repliedTo: Message | undefined,
): Promise<void> {
  const { db } = chat.services;
  const thread = await findThread(db, chat.chatId, repliedTo?.message_id);
  const [first, second] = thread?.instanceIds ?? [];
  if (!thread || !first) {
    await chat.context.reply(chat.t('telegram.help'));
    return;
  }

  const { instanceIds } = thread;
  const caller = await callerIn(chat, thread.memberId);
  if (thread.takesReplies) return saveWords(chat, caller, first, 'reply', text);
  // A reply to the reminder itself may say why the task can't be done, so the bot asks before ticking.
  if (!second && !repliedTo?.reply_markup) return saveNote(chat, first, text);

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
