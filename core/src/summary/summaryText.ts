import type { Day } from '../calendar/days';
import { groupBy } from '../collections';
import type { MessageText } from '../contract/messages';
import type { LateTask, Summary, UnownedTask } from '../contract/summary';
import type { Workspace } from '../contract/workspaces';
import { bullet, fitLines } from '../reminders/fitLines';
import { namesText } from '../reminders/wording';
import { describeAnswer } from '../tasks/describeReading';
import { formatNearDay } from '../text/format';
import type { TextKey, Translate } from '../text/translate';

// Together, with their headings and the title, these stay within Telegram's 4,096 characters.
const ROOM = { problems: 900, unowned: 600, late: 1200, people: 700 };

export function summaryHeadline(t: Translate, summary: Summary): string {
  const { openCount: count, people, unowned, lists } = summary;
  if (count > 0)
    return t('messages.openTotals', {
      count,
      people: t('messages.people', { count: people.length }),
    });
  const isAllDone = unowned.length === 0 && lists.every(({ done, total }) => done === total);
  return t(isAllDone ? 'messages.allDone' : 'messages.noneOpen');
}

/** "since 09:30 · Deniz and Ece" */
export function describeLate(t: Translate, task: LateTask, today: Day): string {
  const when =
    task.dueDate < today
      ? t('instances.wasDue', { day: formatNearDay(t, task.dueDate, today) })
      : t('instances.since', { time: task.reminderTime ?? '' });
  return `${when} · ${namesText(t, task.names, task.peopleCount)}`;
}

export function describeUnowned(t: Translate, { why, reminderTime }: UnownedTask): string {
  return t(`instances.${why}`, { time: reminderTime ?? '' });
}

/** A bullet for each task. The first of each list carries the list's name above it. */
function byList<Named extends { title: string; list: string | null }>(
  t: Translate,
  tasks: Named[],
  describe: (task: Named) => string,
): string[] {
  const lists = groupBy(tasks, ({ list }) => list);
  return [...lists].flatMap(([list, listed]) => {
    const heading = list || lists.size > 1 ? `${list ?? t('instances.noList')}\n` : '';
    return listed.map(
      (task, place) => (place === 0 ? heading : '') + bullet(`${task.title} (${describe(task)})`),
    );
  });
}

export function summaryText(
  t: Translate,
  workspace: Pick<Workspace, 'name' | 'forClients'>,
  summary: Summary,
  today: Day,
): MessageText {
  const part = (heading: TextKey, lines: string[], room: number, total?: number): string[] =>
    lines.length === 0 ? [] : [`${t(heading)}:`, ...fitLines(t, lines, room, total)];
  const problems = summary.problems.map((problem) => {
    const said = workspace.forClients ? '' : `: ${describeAnswer(t, problem)}`;
    return bullet(`${problem.title} (${problem.displayName})${said}`);
  });
  const people = summary.people.map(({ displayName, openCount }) =>
    bullet(`${displayName}: ${openCount}`),
  );

  const parts = [
    part('messages.problems', problems, ROOM.problems, summary.problemCount),
    part(
      'messages.unowned',
      byList(t, summary.unowned, (task) => describeUnowned(t, task)),
      ROOM.unowned,
    ),
    part(
      'messages.late',
      byList(t, summary.late, (task) => describeLate(t, task, today)),
      ROOM.late,
    ),
    [summaryHeadline(t, summary), ...fitLines(t, people, ROOM.people)],
  ];
  return {
    title: t('messages.summaryTitle', { workspace: workspace.name }),
    body: parts
      .map((lines) => lines.join('\n'))
      .filter(Boolean)
      .join('\n\n'),
  };
}
