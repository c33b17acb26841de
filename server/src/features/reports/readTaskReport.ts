import { ascending, groupBy } from '@tikir/core/collections';
import type { InstanceState } from '@tikir/core/contract/instances';
import type {
  ItemisedTaskReport,
  TaskCounts,
  TaskReport,
  TaskReportLine,
  TaskReportQuery,
} from '@tikir/core/contract/taskReport';
import { checkTaskLines } from '@tikir/core/reports/lineLimit';
import { compareNames } from '@tikir/core/text/letters';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { findMember, listMembers } from '../members/queries';
import { countedAmong, dueInstances, totalledAmong, type Instances } from './queries';

interface Count {
  state: InstanceState;
  count: number;
}

function addUp(counts: Count[] = []): TaskCounts {
  const sums = { done: 0, unable: 0, missed: 0, excused: 0, open: 0 };
  for (const { state, count } of counts) sums[state] += count;
  return sums;
}

async function countTasks(
  db: Database,
  workspaceId: string,
  asked: TaskReportQuery,
): Promise<{ report: TaskReport; counted: Instances }> {
  const members = asked.memberId
    ? [await findMember(db, workspaceId, asked.memberId)]
    : await listMembers(db, workspaceId);
  const due = dueInstances([workspaceId], asked);
  const counted = countedAmong(due);
  const { rows } = await sql<Count & { memberId: string }>`
    select member_id, state, count(*) from ${counted} group by member_id, state`.execute(db);

  const countsOf = groupBy(rows, ({ memberId }) => memberId);
  const people = members
    .filter(
      ({ id, role, active }) =>
        id === asked.memberId || countsOf.has(id) || (active && role === 'employee'),
    )
    .map(({ id, displayName }) => ({ memberId: id, displayName, ...addUp(countsOf.get(id)) }));
  const totalled = sql<Count>`select state, count(*) from ${totalledAmong(due)} group by state`;
  const totals = addUp(asked.memberId ? rows : (await totalled.execute(db)).rows);
  return { report: { totals, people }, counted };
}

export async function readTaskReport(
  db: Database,
  workspaceId: string,
  asked: TaskReportQuery,
): Promise<TaskReport> {
  return (await countTasks(db, workspaceId, asked)).report;
}

export async function readItemisedTaskReport(
  db: Database,
  workspaceId: string,
  asked: TaskReportQuery,
): Promise<ItemisedTaskReport> {
  const { report, counted } = await countTasks(db, workspaceId, asked);
  checkTaskLines(report);
  const { rows } = await sql<TaskReportLine & { memberId: string }>`
    select counted.id, member_id, due_date, title, state, note, done_at, display_name as ticked_by
    from ${counted} left join members on members.id = done_by and done_by <> member_id`.execute(db);

  rows.sort((a, b) => ascending(a.dueDate, b.dueDate) || compareNames(a.title, b.title));
  const linesOf = groupBy(rows, ({ memberId }) => memberId);
  const people = report.people.map((one) => ({ ...one, lines: linesOf.get(one.memberId) ?? [] }));
  return { ...report, people };
}
