import { keepRefusal, Refusal } from '@tikir/core/contract/refusal';
import { anyOf } from '../../db/sql';
import { runOnce } from '../../locking/runOnce';
import { inItsTurn } from '../../locking/turns';
import { IS_UNANSWERED, isListed } from '../instances/conditions';
import { selectInstances } from '../instances/queries';
import { snooze } from '../reminders/snooze';
import { saveNote } from './answers';
import { withoutButtonOf } from './buttons';
import { callerIn, type Chat } from './chatCaller';
import { actFromChat, keyOf, ownInstance, replaceButtons, say } from './conversation';
import { findThread, saveThread } from './threads';

// Each press returns the few words that Telegram shows over the chat.

export async function pressDone(chat: Chat, id: string): Promise<string> {
  const { caller, instance } = await ownInstance(chat, id);
  const { title, reading, doneBy } = instance;
  const refusal = await actFromChat(chat, caller, { id, kind: 'complete' }).then(
    () => null,
    keepRefusal,
  );

  if (refusal?.details.field === 'note') {
    const question =
      refusal.code === 'reading_required' ? 'telegram.askForReading' : 'telegram.askForNote';
    const text = chat.t(question, { title, unit: reading?.unit ?? '' });
    await say(chat, caller, { text, instanceIds: [id], markup: { force_reply: true } });
    return refusal.toReply(chat.t).message;
  }

  await replaceButtons(chat, (buttons) => withoutButtonOf(buttons, id));
  if (refusal && doneBy === caller.member.id) return chat.t('telegram.alreadyTicked');
  if (refusal) throw refusal;
  await say(chat, caller, { text: chat.t('telegram.done', { title }), instanceIds: [id] });
  return chat.t('instances.done');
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
    .where(isListed(caller.today))
    .where(IS_UNANSWERED)
    .execute();
  if (open.length === 0) return chat.t('telegram.nothingToSnooze');

  const input = { instanceIds: open.map(({ id }) => id) };
  await inItsTurn(caller.workspace.id, 'write', () =>
    runOnce(db, caller, keyOf(chat), (trx) => snooze(trx, caller, input)),
  );
  return chat.t('reminders.snoozed');
}

/** The answer to "Which task is this note for?" The note is used once, and its buttons go. */
export async function pressNote(chat: Chat, id: string): Promise<string> {
  const { db } = chat.services;
  const question = await findThread(db, chat.chatId, chat.context.msgId);
  if (!question) return chat.t('telegram.help');
  if (!question.note) return chat.t('telegram.noteUsed');
  const refusal = await saveNote(chat, id, question.note).catch(keepRefusal);
  // Only a tick that a colleague beat is refused with its note kept.
  if (refusal && refusal.code !== 'already_done') throw refusal;
  await saveThread(db, { ...question, note: null });
  await replaceButtons(chat, () => undefined);
  return refusal
    ? `${refusal.toReply(chat.t).message} ${chat.t('queue.noteKept')}`
    : chat.t('common.ok');
}
