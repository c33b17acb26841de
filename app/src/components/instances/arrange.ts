import type { Instant } from '@tikir/core/calendar/instants';
import { ringsAt } from '@tikir/core/calendar/ringsAt';
import type { Moment } from '@tikir/core/calendar/workingDay';
import { ascending, groupBy } from '@tikir/core/collections';
import { isAnswered } from '@tikir/core/instances/outcome';
import { countsToday, standingOf, type Standing } from '@tikir/core/instances/standing';
import type { Translate } from '@tikir/core/text/translate';
import { isTheirs, type TaskLine } from '../../hooks/taskLines';
import type { Tone } from '../../theme/themes';

const FOLDS = ['answered', 'later', 'answeredEarlier', 'otherShifts'] as const;
export type Fold = (typeof FOLDS)[number];

/** Rows under one heading, or behind one fold. */
export type Group = { lines: TaskLine[] } & (
  { fold: Fold } | { key: string; title: string | null; tone?: Tone }
);

/** A row that was answered on this visit, or waits to be sent, keeps the place that it had then, so that none slides under the thumb. */
function placeOf(line: TaskLine, moment: Moment, visitStart: Instant): Standing | Fold {
  const { instance, standing, people } = line;
  const answeredAt = instance.doneAt ?? instance.unableAt;
  if (!people && !instance.onDuty) return 'otherShifts';
  if (!isAnswered(instance)) return standing;
  if (!answeredAt || (answeredAt < visitStart && !instance.pending))
    return standing === 'today' ? 'answered' : standing;
  const before = {
    ...instance,
    answeredOn: null,
    sentBackReason: instance.lastSendBack?.reason ?? null,
  };
  return standingOf(before, { ...moment, now: answeredAt });
}

export type Arrange = (
  t: Translate,
  lines: TaskLine[],
  moment: Moment,
  visitStart: Instant,
) => Group[];

/** Overdue first, then today's tasks in the manager's lists and order, then the rest folded away. */
export const byList: Arrange = (t, lines, moment, visitStart) => {
  const places = groupBy(lines, (line) => {
    const place = placeOf(line, moment, visitStart);
    return place === 'late' || place === 'answered' ? 'today' : place;
  });
  const lists = groupBy(places.get('today') ?? [], ({ task }) => task?.list ?? null);
  const untitled = places.has('overdue') ? t('common.today') : null;
  return [
    {
      key: 'overdue',
      title: t('instances.overdue'),
      tone: 'danger',
      lines: places.get('overdue') ?? [],
    },
    ...[...lists].map(([list, listed]) => ({
      key: `list ${list ?? ''}`,
      title: list ?? (lists.size > 1 ? t('instances.noList') : untitled),
      lines: listed,
    })),
    ...FOLDS.map((fold) => ({ fold, lines: fold === 'answered' ? [] : (places.get(fold) ?? []) })),
  ];
};

/** What to do next: what is behind, then what has a time, then the rest. What is done folds away. */
export const byUrgency: Arrange = (t, lines, moment, visitStart) => {
  const timeOf = ({ instance }: TaskLine): string =>
    instance.reminderTime ? ringsAt(moment.workspace, moment.today, instance.reminderTime) : '';
  const inTimeOrder = [...lines].sort((a, b) => ascending(timeOf(a), timeOf(b)));
  const places = groupBy(inTimeOrder, (line) => {
    const place = placeOf(line, moment, visitStart);
    return place === 'today' && line.instance.reminderTime ? 'next' : place;
  });
  const hasTimes = (['overdue', 'late', 'next'] as const).some((place) => places.has(place));
  return [
    {
      key: 'overdue',
      title: t('instances.overdue'),
      tone: 'danger',
      lines: places.get('overdue') ?? [],
    },
    { key: 'late', title: t('instances.late'), tone: 'danger', lines: places.get('late') ?? [] },
    { key: 'next', title: t('instances.next'), lines: places.get('next') ?? [] },
    {
      key: 'today',
      title: hasTimes ? t('instances.anyTime') : null,
      lines: places.get('today') ?? [],
    },
    ...FOLDS.map((fold) => ({ fold, lines: places.get(fold) ?? [] })),
  ];
};

/** How far a person's own day has got. */
export function progressOf(lines: TaskLine[]): { done: number; total: number } {
  const todays = lines.filter(
    ({ instance, standing }) => countsToday(standing) && isTheirs(instance),
  );
  return {
    done: todays.filter(({ instance }) => instance.state === 'done').length,
    total: todays.length,
  };
}
