import { addDays, earlierDay, laterDay, type Day } from '@tikir/core/calendar/days';
import type { List } from '@tikir/core/contract/common';
import type { LogLine, TaskLogQuery } from '@tikir/core/contract/taskReport';
import type { Workspace } from '@tikir/core/contract/workspaces';
import type { Database } from '../../db/database';
import { wholeList } from '../../db/pages';
import { listMembers } from '../../db/queries/members';
import { readLines } from './readLines';
import { readScope } from './readScope';

const PAGE_SIZE = 1000;
/** A range is searched in parts that grow from one day to this, so that a page sorts little more than itself. */
const MOST_DAYS_AT_ONCE = 32;

/** A page of the lines behind a report's totals. */
export async function readTaskLog(
  db: Database,
  workspace: Workspace,
  asked: TaskLogQuery,
): Promise<List<LogLine>> {
  const { state, limit = PAGE_SIZE } = asked;
  const scope = await readScope(db, workspace.id, asked);
  const members = await listMembers(db, workspace.id);
  const [cursorDay = scope.from, linesRead = 0] = asked.cursor?.split('_') ?? [];
  const readBefore = (day: Day): number => (day === cursorDay ? Number(linesRead) : 0);

  const lines: LogLine[] = [];
  let from = laterDay(cursorDay, scope.from);
  let dayCount = 1;
  while (from <= scope.to && lines.length <= limit) {
    const to = earlierDay(addDays(from, dayCount - 1), scope.to);
    const found = await readLines(db, workspace, {
      ...scope,
      from,
      to,
      state,
      members,
      byPerson: scope.memberId !== undefined,
      offset: readBefore(from),
      limit: limit + 1 - lines.length,
    });
    lines.push(...found);
    from = addDays(to, 1);
    dayCount = Math.min(2 * dayCount, MOST_DAYS_AT_ONCE);
  }

  const items = lines.slice(0, limit);
  const nextDay = lines[limit]?.dueDate;
  if (!nextDay) return wholeList(items);
  const readNow = items.filter(({ dueDate }) => dueDate === nextDay).length;
  return { items, next: `${nextDay}_${readBefore(nextDay) + readNow}` };
}
