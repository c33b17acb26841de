import {
  taskActionSchema,
  type Instance,
  type TaskActionInput,
} from '@tikir/core/contract/instances';
import { keepRefusal, Refusal } from '@tikir/core/contract/refusal';
import { whyUntimely } from '@tikir/core/instances/judgeAction';
import { actionBy } from '@tikir/core/instances/outcome';
import { describeAnswer } from '@tikir/core/tasks/describeReading';
import { parseReading } from '@tikir/core/tasks/readings';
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

type Words = Pick<TaskActionInput, 'note' | 'value'>;

/** Words tick a task that is still owed, become the note of one's own bare tick, and otherwise join its history. */
function kindFor(instance: Instance, caller: Caller): Kind {
  const tick = actionBy(caller, { kind: 'complete', note: null, at: caller.now });
  if (whyUntimely(instance, tick) === 'period_ended')
    return instance.state === 'done' ? 'reply' : 'tooLate';
  if (instance.doneBy !== caller.member.id) return 'complete';
  return instance.note ? 'reply' : 'note';
}

function confirmation({ t }: Chat, { workspace }: Caller, kind: Kind, saved: Instance): string {
  const { title } = saved;
  if (kind === 'tooLate') return t('telegram.tooLateToTick', { title });
  if (kind === 'reply') return t('telegram.replySaved', { title });
  if (saved.value === null)
    return t(kind === 'note' ? 'telegram.noteSaved' : 'telegram.doneWithNote', { title });
  // A client's reading stays out of the bot's messages.
  if (workspace.forClients) return t('telegram.answerSaved', { title });
  return t(saved.outOfRange ? 'telegram.doneOutOfRange' : 'telegram.doneWithReading', {
    title,
    words: describeAnswer(t, saved),
  });
}

/** Words that won't do are asked for again, in a message that can be answered. */
function askAgain(chat: Chat, caller: Caller, id: string, why: Refusal): Promise<void> {
  const text = why.toReply(chat.t).message;
  return say(chat, caller, { text, instanceIds: [id], markup: { force_reply: true } });
}

async function saveWords(
  chat: Chat,
  caller: Caller,
  id: string,
  kind: Kind,
  words: Words,
): Promise<void> {
  const request = {
    id,
    kind: kind === 'tooLate' ? 'reply' : kind,
    ...taskActionSchema.parse(words),
  } as const;
  const saved = await actFromChat(chat, caller, request).catch(keepRefusal);
  if (saved instanceof Refusal) {
    if (saved.details.field !== 'note') throw saved;
    return askAgain(chat, caller, id, saved);
  }

  await say(chat, caller, {
    text: confirmation(chat, caller, kind, saved),
    instanceIds: [id],
    takesReplies: kind === 'reply' && !mayChangeReading(saved, caller),
  });
}

function mayChangeReading(instance: Instance, caller: Caller): boolean {
  const edit = actionBy(caller, { kind: 'note', note: null, at: caller.now });
  return (
    instance.value !== null && instance.doneBy === caller.member.id && !whyUntimely(instance, edit)
  );
}

export async function saveNote(chat: Chat, id: string, text: string): Promise<void> {
  const { caller, instance } = await ownInstance(chat, id);
  if (mayChangeReading(instance, caller)) {
    // A number alone, after one's own reading, is that reading put right.
    const { value, refusal } = parseReading(text, instance.reading?.unit);
    if (!refusal) return saveWords(chat, caller, id, 'note', { note: instance.note, value });
    const isUnclearNumber = refusal !== 'reading_not_number' && !/\p{L}/u.test(text);
    if (isUnclearNumber) return askAgain(chat, caller, id, new Refusal(refusal));
  }
  await saveWords(chat, caller, id, kindFor(instance, caller), { note: text });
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
  if (thread.takesReplies) return saveWords(chat, caller, first, 'reply', { note: text });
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
