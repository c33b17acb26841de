import { formatWhen } from '@tikir/core/text/formatWhen';
import { formatList, formatNearDay } from '@tikir/core/text/format';
import type { Translate } from '@tikir/core/text/translate';
import type { OpenWorkspace } from '../../contexts/workspace';
import type { TaskLine } from './lines';

const MOST_NAMES = 2;

type Parts = (string | false | null | undefined)[];

function whileOpen(
  t: Translate,
  { instance: { dueDate }, task }: TaskLine,
  { today }: OpenWorkspace,
): Parts {
  const day = formatNearDay(t, dueDate, today);
  return [
    dueDate !== today && t(dueDate < today ? 'tasks.overdueSince' : 'tasks.due', { day }),
    task?.noteRequired && t('tasks.noteNeeded'),
    task?.reminderTime && t('tasks.reminderAt', { time: task.reminderTime }),
  ];
}

function onceDone(t: Translate, { instance, people }: TaskLine, open: OpenWorkspace): Parts {
  const { doneAt, doneBy, doneByName: name, doneFor, sentLater } = instance;
  const other =
    doneFor !== doneBy && people?.find((person) => person.instance.memberId === doneFor)?.name;
  const isObvious = doneBy === open.member.id && !people;
  return [
    t('tasks.done'),
    other && name ? t('tasks.doneFor', { name, other }) : !isObvious && name,
    doneAt && formatWhen(t, open.workspace, doneAt, open.today),
    sentLater && open.isManager && t('common.sentLater'),
  ];
}

/** A row's quiet second line, such as "Done · Ece · 20:51". */
export function describeLine(t: Translate, line: TaskLine, open: OpenWorkspace): string {
  const { state } = line.instance;
  const names =
    line.people &&
    formatList(
      t,
      line.people.map(({ name }) => name),
      MOST_NAMES,
    );
  const whileNotDone = state === 'open' ? whileOpen(t, line, open) : [t(`tasks.${state}`)];
  const parts = state === 'done' ? onceDone(t, line, open) : [names, ...whileNotDone];
  return parts.filter(Boolean).join(' · ');
}
