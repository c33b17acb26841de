import { addDays, earlierDay, laterDay, type Day } from '@tikir/core/calendar/days';
import type { List } from '@tikir/core/contract/common';
import type { LogLine, TaskLogQuery } from '@tikir/core/contract/taskReport';
import type { Workspace } from '@tikir/core/contract/workspaces';
import type { Database } from '../../db/database';
import { wholeList } from '../../db/pages';
import { readLines } from './readLines';
import { readScope } from './readScope';

const PAGE_SIZE = 1000;
/** A long range is searched in parts, so that its first page doesn't sort all of it. */
const DAYS_AT_ONCE = 31;

/** A page of the lines behind a report's totals. */
export async function readTaskLog(
  db: Database,
  workspace: Workspace,
  asked: TaskLogQuery,
): Promise<List<LogLine>> {
  const { state, limit = PAGE_SIZE } = asked;
  const scope = await readScope(db, workspace.id, asked);
  const [cursorDay = scope.from, linesRead = 0] = asked.cursor?.split('_') ?? [];
  const readBefore = (day: Day): number => (day === cursorDay ? Number(linesRead) : 0);

  const lines: LogLine[] = [];
  let from = laterDay(cursorDay, scope.from);
  while (from <= scope.to && lines.length <= limit) {
    const to = earlierDay(addDays(from, DAYS_AT_ONCE - 1), scope.to);
    const found = await readLines(db, workspace, {
      ...scope,
      from,
      to,
      state,
      byPerson: scope.memberId !== undefined,
      offset: readBefore(from),
      limit: limit + 1 - lines.length,
    });
    lines.push(...found);
    from = addDays(to, 1);
  }

  const items = lines.slice(0, limit);
  const nextDay = lines[limit]?.dueDate;
  if (!nextDay) return wholeList(items);
  const readNow = items.filter(({ dueDate }) => dueDate === nextDay).length;
  return { items, next: `${nextDay}_${readBefore(nextDay) + readNow}` };
}
