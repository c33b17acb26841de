import { byId, groupBy } from '@tikir/core/collections';
import type { LogLine, TaskLogQuery } from '@tikir/core/contract/taskReport';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import type { ReactElement } from 'react';
import type { Loadable } from '../../hooks/loadable';
import { useReadMore } from '../../hooks/useReadMore';
import { useT } from '../../hooks/useStore';
import { useTaskLogInfiniteQuery } from '../../store/api/reports';
import { Text } from '../common/Text';
import { Waiting } from '../common/Waiting';
import { TaskLineCard } from './TaskLineCard';

const LINES_AT_ONCE = 100;

interface TaskLog {
  query: Loadable<unknown>;
  lines?: LogLine[];
  /** The lines read so far, each day's under its name. */
  cards?: ReactElement[];
  readMore?: () => void;
}

export function useTaskLog(asked: TaskLogQuery, { skip = false } = {}): TaskLog {
  const t = useT();
  const query = useTaskLogInfiniteQuery({ ...asked, limit: LINES_AT_ONCE }, { skip });
  const readMore = useReadMore(query);
  const read = query.currentData?.pages.flatMap(({ items }) => items);
  if (!read) return { query };

  // A tick between two pages can move a line from one to the next.
  const lines = [...byId(read).values()];
  const cards = [...groupBy(lines, ({ dueDate }) => dueDate)].flatMap(([day, ofDay]) => [
    <Text key={day} variant="label" role="heading" tone="neutral">
      {formatDayWithWeekday(t, day)}
    </Text>,
    ...ofDay.map((line) => <TaskLineCard key={line.id} line={line} />),
  ]);
  if (!readMore) return { query, lines, cards };

  const more = <Waiting key="more" query={{ error: query.error, refetch: readMore }} />;
  return { query, lines, cards: [...cards, more], readMore };
}
