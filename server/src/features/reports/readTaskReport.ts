import { groupBy } from '@tikir/core/collections';
import type { InstanceState } from '@tikir/core/contract/instances';
import type {
  ItemisedTaskReport,
  TaskCounts,
  TaskReport,
  TaskReportQuery,
} from '@tikir/core/contract/taskReport';
import type { Workspace } from '@tikir/core/contract/workspaces';
import { LIMITS } from '@tikir/core/limits';
import { checkTaskLines } from '@tikir/core/reports/lineLimit';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { listMembers } from '../../db/queries/members';
import { countedAmong, dueInstances, totalledAmong, type Scope } from './queries';
import { readLines } from './readLines';
import { readScope } from './readScope';

interface Count {
  state: InstanceState;
  count: number;
}

function addUp(counts: Count[] = []): TaskCounts {
  const sums = { done: 0, unable: 0, missed: 0, excused: 0, open: 0 };
  for (const { state, count } of counts) sums[state] += count;
  return sums;
}

async function countTasks(db: Database, workspaceId: string, scope: Scope): Promise<TaskReport> {
  const members = await listMembers(db, workspaceId);
  const due = dueInstances([workspaceId], scope);
  const { rows } = await sql<Count & { memberId: string }>`
    select member_id, state, count(*) from ${countedAmong(due)} group by member_id, state`.execute(
    db,
  );

  const countsOf = groupBy(rows, ({ memberId }) => memberId);
  const people = members
    .filter(({ id, role, active }) =>
      scope.memberId ? id === scope.memberId : countsOf.has(id) || (active && role === 'employee'),
    )
    .map(({ id, displayName }) => ({ memberId: id, displayName, ...addUp(countsOf.get(id)) }));
  const totalled = sql<Count>`select state, count(*) from ${totalledAmong(due)} group by state`;
  const totals = addUp(scope.memberId ? rows : (await totalled.execute(db)).rows);
  return { totals, people };
}

export async function readTaskReport(
  db: Database,
  workspaceId: string,
  asked: TaskReportQuery,
): Promise<TaskReport> {
  return countTasks(db, workspaceId, await readScope(db, workspaceId, asked));
}

export async function readItemisedTaskReport(
  db: Database,
  workspace: Workspace,
  asked: TaskReportQuery,
): Promise<ItemisedTaskReport> {
  const scope = await readScope(db, workspace.id, asked);
  const report = await countTasks(db, workspace.id, scope);
  checkTaskLines(report);
  const members = report.people.map(({ memberId }) => ({ id: memberId }));
  const rows = await readLines(db, workspace, {
    ...scope,
    members,
    byPerson: true,
    limit: LIMITS.pdfLines,
  });

  const linesOf = groupBy(rows, ({ memberId }) => memberId);
  const people = report.people.map((one) => ({ ...one, lines: linesOf.get(one.memberId) ?? [] }));
  return { ...report, people };
}
