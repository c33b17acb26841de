import type { Instant } from '@tikir/core/calendar/instants';
import type { TaskActionKind } from '@tikir/core/contract/instances';
import {
  canBeRedone,
  hasEnded,
  whyUntimely,
  type ActionMoment,
} from '@tikir/core/instances/judgeAction';
import { actionBy, isAnswered, isAnsweredBy } from '@tikir/core/instances/outcome';
import type { TextKey } from '@tikir/core/text/translate';
import type { OpenWorkspace } from '../../contexts/workspace';
import type { TaskLine } from '../../hooks/taskLines';
import { isOwed } from './describeLine';

/** What a person can do to a row now, the sheet's main action first. */
export function choicesFor(
  { instance, people }: TaskLine,
  open: OpenWorkspace,
  now: Instant,
): TaskActionKind[] {
  const { member, isManager } = open;
  const isOwn = instance.memberId === member.id;
  const isOwnAnswer = isAnsweredBy(instance, member.id);
  const colleagueCouldNot =
    people?.some((person) => person.instance.state === 'unable') ||
    instance.asides.some(({ kind }) => kind === 'unable');

  const takesReply =
    isAnswered(instance) ||
    instance.asides.length > 0 ||
    instance.sentBackReason ||
    !isOwed(instance, open.today);
  const hasReading = instance.value !== null;
  // What is typed under someone else's words is most often an answer, and must not reopen the task.
  const repliesFirst = (instance.note !== null || hasReading) && !isOwnAnswer;
  const isTimely = (kind: TaskActionKind): boolean =>
    !whyUntimely(instance, actionBy(open, { kind, note: null, at: now }));
  const offered: [TaskActionKind, unknown][] = [
    ['note', isOwnAnswer && instance.state === 'done'],
    ['complete', !isAnswered(instance) || (instance.state === 'unable' && isOwn)],
    ['unable', !isAnswered(instance) && isOwn],
    ['note', isOwnAnswer && instance.state === 'unable'],
    ['reply', repliesFirst],
    ['correct', isManager && hasReading && !(isOwnAnswer && isTimely('note'))],
    ['send-back', isManager && (isAnswered(instance) || colleagueCouldNot)],
    ['complete', instance.state === 'unable' && !isOwn],
    ['undo', isOwnAnswer],
    ['reply', takesReply && !repliesFirst],
  ];
  const choices = offered
    .filter(([kind, isOffered]) => isOffered && isTimely(kind))
    .map(([kind]) => kind);
  // One's own answer is undone rather than sent back.
  return isOwn && choices.includes('undo')
    ? choices.filter((kind) => kind !== 'send-back')
    : choices;
}

export interface SheetWords {
  /** The label of the note field. */
  question: TextKey;
  button: TextKey;
  /** What leads to it from another action. */
  link: TextKey;
}

export function wordsFor(
  kind: TaskActionKind,
  { instance, task, sharers = [] }: TaskLine,
  moment: ActionMoment,
): SheetWords {
  const addNote = task?.noteRequired ? 'instances.noteRequired' : 'instances.noteOptional';
  switch (kind) {
    case 'complete':
      return {
        question: hasEnded(instance, moment) ? 'instances.putRight' : addNote,
        button: 'instances.done',
        link: 'instances.tickIt',
      };
    case 'unable':
      return {
        question: 'instances.whyNot',
        button: 'instances.saveReason',
        link: 'instances.unable',
      };
    case 'note':
      if (instance.state === 'unable')
        return {
          question: 'instances.whyNot',
          button: 'instances.saveReason',
          link: 'instances.changeReason',
        };
      return {
        question: addNote,
        button: instance.reading ? 'common.save' : 'instances.saveNote',
        link: 'instances.saveNote',
      };
    case 'undo':
      return { question: addNote, button: 'instances.undo', link: 'instances.undo' };
    case 'send-back': {
      const copies = [instance, ...sharers.map((sharer) => sharer.instance)];
      const asksAgain = canBeRedone(copies, moment);
      const label = asksAgain ? 'instances.sendBack' : 'instances.markMissed';
      return {
        question: asksAgain ? 'instances.whySendBack' : 'instances.whyMissed',
        button: label,
        link: label,
      };
    }
    case 'correct':
      return {
        question: hasEnded(instance, moment) ? 'instances.putRight' : 'instances.noteOptional',
        button: 'common.save',
        link: 'instances.correct',
      };
    case 'reply':
      return { question: 'notes.yourReply', button: 'notes.sendReply', link: 'notes.reply' };
  }
}
