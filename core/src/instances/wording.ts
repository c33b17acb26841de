import type { Calendar } from '../calendar/workingDay';
import type { Aside, Instance } from '../contract/instances';
import type { Reading } from '../contract/tasks';
import { describeAnswer } from '../tasks/describeReading';
import type { Translate } from '../text/translate';
import { actionMoment, canBeRedone } from './judgeAction';

const ASIDE_WORDS = {
  unable: 'notes.asideUnable',
  beaten: 'notes.asideBeaten',
  reply: 'notes.asideReply',
  correct: 'notes.asideCorrect',
} as const;

/** "Ece couldn't do it: “No key”" */
export function describeAside(t: Translate, aside: Aside, reading: Reading | null): string {
  const words = describeAnswer(t, { ...aside, reading });
  return t(ASIDE_WORDS[aside.kind], { name: aside.memberName, words });
}

type SentBack = Pick<Instance, 'lastSendBack' | 'withdrawnAt' | 'overdueUntil' | 'periodEnd'>;

/** Whether its last send-back came too late for it to be done again. */
export function wasMarkedMissed(calendar: Calendar, instance: SentBack): boolean {
  const { lastSendBack } = instance;
  return lastSendBack !== null && !canBeRedone(instance, actionMoment(calendar, lastSendBack.at));
}

/** "Sent back: Count again", until it has a new answer. */
export function describeSendBack(
  t: Translate,
  calendar: Calendar,
  instance: SentBack & Pick<Instance, 'sentBackReason'>,
): string | null {
  const reason = instance.sentBackReason;
  if (!reason) return null;
  return t(wasMarkedMissed(calendar, instance) ? 'instances.markedMissed' : 'instances.sentBack', {
    reason,
  });
}
