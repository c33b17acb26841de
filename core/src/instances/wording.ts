import type { Aside, Instance } from '../contract/instances';
import type { Reading } from '../contract/tasks';
import { describeAnswer, formatReading } from '../tasks/describeReading';
import type { Translate } from '../text/translate';

const ASIDE_WORDS = {
  unable: 'notes.asideUnable',
  beaten: 'notes.asideBeaten',
  reply: 'notes.asideReply',
} as const;

/** "Ece couldn't do it: “No key”" */
export function describeAside(t: Translate, aside: Aside, reading: Reading | null): string {
  const { kind, memberName: name, note, value } = aside;
  if (kind !== 'correct')
    return t(ASIDE_WORDS[kind], { name, words: describeAnswer(t, { note, value, reading }) });
  const deed = t('notes.asideCorrect', { name, value: formatReading(t, value ?? 0, reading) });
  return note ? `${deed}: “${note}”` : deed;
}

/** "Sent back: Count again", until it has a new answer. */
export function describeSendBack(
  t: Translate,
  { sentBackReason: reason, lastSendBack }: Pick<Instance, 'sentBackReason' | 'lastSendBack'>,
): string | null {
  if (!reason) return null;
  return t(lastSendBack?.missedFrom ? 'instances.markedMissed' : 'instances.sentBack', { reason });
}
