import type { Day } from '@tikir/core/calendar/days';
import type { Aside, Instance } from '@tikir/core/contract/instances';
import { isAnswered } from '@tikir/core/instances/outcome';
import { isListedOn } from '@tikir/core/instances/standing';
import { describeAside, describeSendBack } from '@tikir/core/instances/wording';
import { describeAnswer } from '@tikir/core/tasks/describeReading';
import { titleWithTime } from '@tikir/core/tasks/titles';
import { formatList, formatNearDay } from '@tikir/core/text/format';
import { formatWhen } from '@tikir/core/text/formatWhen';
import type { Translate } from '@tikir/core/text/translate';
import type { OpenWorkspace } from '../../contexts/workspace';
import { isTheirs, type TaskLine } from '../../hooks/taskLines';
import type { Tone } from '../../theme/themes';

const MOST_NAMES = 2;

type Parts = (string | false | null | undefined)[];

function describeTime(t: Translate, { instance, standing }: TaskLine, today: Day): Parts {
  const { dueDate, reminderTime: time } = instance;
  const day = formatNearDay(t, dueDate, today);
  if (standing === 'overdue') return [t('instances.overdueSince', { day })];
  if (standing === 'late' && time) return [t('instances.lateSince', { time })];
  return [dueDate > today && t('instances.due', { day }), time];
}

function whileOwed(t: Translate, line: TaskLine, { today }: OpenWorkspace): Parts {
  return [
    ...describeTime(t, line, today),
    line.instance.reading?.unit,
    line.task?.noteRequired && t('instances.noteNeeded'),
  ];
}

/** Who ticked it, and for whom. Nothing on the reader's own row when they did. */
function describeDoer(t: Translate, line: TaskLine, readerId: string): string | null {
  const { instance, people, sharers = people } = line;
  const { doneBy, doneByName: name, doneFor } = instance;
  if (!name) return null;
  if (doneFor === doneBy) return doneBy === readerId && !people ? null : name;
  if (doneFor === readerId) return t('instances.doneForYou', { name });
  const other = sharers?.find((person) => person.instance.memberId === doneFor)?.name;
  return other
    ? t('instances.doneFor', { name, other })
    : t('instances.doneForColleague', { name });
}

function onceDone(t: Translate, line: TaskLine, open: OpenWorkspace): Parts {
  const { doneAt, sentLater, outOfRange } = line.instance;
  return [
    t(outOfRange ? 'notes.outOfRange' : 'instances.done'),
    describeDoer(t, line, open.member.id),
    doneAt && formatWhen(t, open.workspace, doneAt, open.today),
    sentLater && open.isManager && t('common.sentLater'),
  ];
}

/** For a manager, whose a row is. */
export function describePeople(t: Translate, { people }: TaskLine): string | undefined {
  const names = people?.filter(({ instance }) => isTheirs(instance)).map(({ name }) => name);
  return (
    names &&
    (formatList(t, names, MOST_NAMES) || (names.length === 0 ? t('instances.nobodyHasIt') : ''))
  );
}

/** Whether it is on today's list with no answer. A one-off is, even after it counts as missed. */
export function isOwed(instance: Instance, today: Day): boolean {
  return !isAnswered(instance) && isListedOn(instance, today);
}

/** A row's first line. Once it is no longer owed, its second line doesn't say which time's it was. */
export function titleOf({ instance, isOneOfSeveral }: TaskLine, today: Day): string {
  return isOneOfSeveral && !isOwed(instance, today) ? titleWithTime(instance) : instance.title;
}

/** A row's quiet second line, such as "Done · Ece · 20:51". */
export function describeLine(
  t: Translate,
  line: TaskLine,
  open: OpenWorkspace,
  withNames = true,
): string {
  const { instance } = line;
  const names = withNames && describePeople(t, line);
  const ended = t(
    instance.state === 'open' && instance.withdrawnAt
      ? 'instances.withdrawn'
      : `instances.${instance.state}`,
  );
  const whileNotDone = isOwed(instance, open.today) ? whileOwed(t, line, open) : [ended];
  const parts = instance.state === 'done' ? onceDone(t, line, open) : [names, ...whileNotDone];
  return parts.filter(Boolean).join(' · ');
}

export interface Remark {
  text: string;
  tone?: Tone;
}

/** The words of the row's own answer. A row of several people gives each reason with its name instead. */
export function ownWords(t: Translate, { instance, people = [] }: TaskLine): string {
  const isNamed = people.length > 1 && instance.state === 'unable' && instance.asides.length > 0;
  return isNamed ? '' : describeAnswer(t, instance);
}

/** What others have said of a row: a send-back, a colleague's problem or note, and the last reply. */
export function remarksOn(t: Translate, { instance, people = [] }: TaskLine): Remark[] {
  const isOwnReason = ({ kind, memberId }: Aside): boolean =>
    kind === 'unable' && memberId === instance.memberId;
  const said = instance.asides
    .filter((aside) => people.length > 1 || !isOwnReason(aside))
    .map((aside): Remark => ({
      text: describeAside(t, aside, instance.reading),
      tone: aside.kind === 'reply' || aside.kind === 'correct' ? undefined : 'warning',
    }));
  const sentBack = describeSendBack(t, instance);
  return sentBack ? [{ text: sentBack, tone: 'warning' }, ...said] : said;
}
