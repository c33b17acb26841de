import { groupBy } from '@tikir/core/collections';
import { standingOf } from '@tikir/core/tasks/standing';
import type { Translate } from '@tikir/core/text/translate';
import type { OpenWorkspace } from '../../contexts/workspace';
import type { Tone } from '../../theme/themes';
import type { TaskLine } from './lines';

export type Fold = 'later' | 'doneEarlier';

export type Entry =
  | { kind: 'heading'; key: string; title: string; tone?: Tone }
  | { kind: 'fold'; key: Fold; title: string; isOpen: boolean }
  | { kind: 'line'; key: string; line: TaskLine };

function rows(lines: TaskLine[]): Entry[] {
  return lines.map((line) => ({ kind: 'line', key: line.key, line }));
}

/** The lines that count towards the day's progress. */
export function dueLines(lines: TaskLine[], { workspace, today }: OpenWorkspace): TaskLine[] {
  return lines.filter(({ instance }) =>
    ['overdue', 'today'].includes(standingOf(instance, workspace, today)),
  );
}

/** Overdue first, then today's tasks by list, then the rest folded away. */
export function arrange(
  t: Translate,
  lines: TaskLine[],
  { workspace, today }: OpenWorkspace,
  openFolds: Fold[],
): Entry[] {
  const byStanding = groupBy(lines, ({ instance }) => standingOf(instance, workspace, today));
  const overdue = byStanding.get('overdue');
  const lists = groupBy(byStanding.get('today') ?? [], ({ task }) => task?.list ?? null);
  const parts: Entry[][] = [];

  if (overdue)
    parts.push(
      [{ kind: 'heading', key: 'overdue', title: t('tasks.overdue'), tone: 'danger' }],
      rows(overdue),
    );

  for (const [list, listed] of lists) {
    const title = list ?? t(lists.size > 1 ? 'tasks.noList' : 'common.today');
    const standsAlone = !list && lists.size === 1 && !overdue;
    parts.push(
      standsAlone ? [] : [{ kind: 'heading', key: `list ${list ?? ''}`, title }],
      rows(listed),
    );
  }

  for (const key of ['later', 'doneEarlier'] as const) {
    const folded = byStanding.get(key);
    if (!folded) continue;
    const isOpen = openFolds.includes(key);
    parts.push(
      [{ kind: 'fold', key, isOpen, title: t(`tasks.${key}`, { count: folded.length }) }],
      isOpen ? rows(folded) : [],
    );
  }
  return parts.flat();
}
