import { ascending, groupBy } from '@tikir/core/collections';
import type {
  ItemisedTaskReport,
  TaskCounts,
  TaskReport,
  TaskReportLine,
  TaskReportQuery,
} from '@tikir/core/contract/taskReport';
import type { Completion } from '@tikir/core/contract/tasks';
import { checkTaskLines } from '@tikir/core/reports/lineLimit';
import { compareNames } from '@tikir/core/text/letters';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { findMember, listMembers } from '../members/queries';
import { countSharedTasks, type Count } from './countSharedTasks';
import { countedAmong, dueInstances, type Instances } from './queries';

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
  const due = dueInstances(workspaceId, asked);
  const shared = await countSharedTasks(db, due);
  const counted = countedAmong(due, shared.doneAfterExcusing);
  const { rows } = await sql<Count & { memberId: string; completion: Completion }>`
    select member_id, completion, state, count(*)
    from ${counted} group by member_id, completion, state`.execute(db);

  const countsOf = groupBy(rows, ({ memberId }) => memberId);
  const people = members
    .filter(
      ({ id, role, active }) =>
        id === asked.memberId || countsOf.has(id) || (active && role === 'employee'),
    )
    .map(({ id, displayName }) => ({ memberId: id, displayName, ...addUp(countsOf.get(id)) }));
  const ofOnePerson = rows.filter(
    ({ completion, state }) => completion === 'everyone' || state === 'done',
  );
  const totals = addUp(asked.memberId ? rows : [...ofOnePerson, ...shared.undone]);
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
