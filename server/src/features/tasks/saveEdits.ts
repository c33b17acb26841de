import { isDeepStrictEqual } from 'node:util';
import { addDays } from '@tikir/core/calendar/days';
import { groupBy, unique } from '@tikir/core/collections';
import type { Instance } from '@tikir/core/contract/instances';
import { instancesAfterEdit, type TaskEdit } from '@tikir/core/instances/instancesAfterEdit';
import { isAnswered } from '@tikir/core/instances/outcome';
import { LIMITS } from '@tikir/core/limits';
import { sql, type Insertable } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { upsertMany } from '../../db/insertMany';
import { activeManagerIds } from '../../db/queries/members';
import type { Tables } from '../../db/tables';
import { changedAmong, saveInstances } from '../instances/saveInstances';
import { settleInstances } from '../instances/settleInstances';
import { spreadNews } from '../news/spreadNews';
import { checkPairs, saveAssignments } from './assignments';
import { selectTasks, type StoredTask } from './queries';
import { readEditable } from './readSetting';

export interface StoredEdit extends TaskEdit {
  after: StoredTask;
}

/** Enough pairs of task and person to need few round trips, and few enough to hold up no other request. */
const BATCH_PAIRS = 1000;

function inBatches(edits: StoredEdit[]): StoredEdit[][] {
  let pairs = 0;
  const batches = groupBy(edits, ({ before, after }) => {
    pairs += Math.max(before?.assigneeIds.length ?? 0, after.assigneeIds.length, 1);
    return Math.ceil(pairs / BATCH_PAIRS);
  });
  return [...batches.values()];
}

function toDefinition(
  { before, after }: StoredEdit,
  { now, today }: WorkspaceNow,
): Insertable<Tables['taskDefs']> {
  const { assigneeIds: _people, ...definition } = after;
  const switchedOn = {
    ...after.switchedOn,
    ...(after.noteRequired && before?.noteRequired === false && { note: now }),
    ...(after.reading && before?.reading === null && { reading: now }),
    ...(after.followUpMin && after.followUpMin !== before?.followUpMin && { followUp: now }),
    ...(after.completion === 'anyone' && before?.completion === 'everyone' && { sharing: now }),
    ...(before?.reading &&
      !isDeepStrictEqual(before.reading, after.reading) &&
      after.switchedOn.earlierRange?.changedOn !== today && {
        earlierRange: { reading: before.reading, changedOn: today },
      }),
  };
  return { ...definition, switchedOn };
}

async function followEdits(
  trx: Transaction,
  current: WorkspaceNow,
  edits: StoredEdit[],
): Promise<void> {
  const { today } = current;

  const editable = await readEditable(
    trx,
    today,
    edits.map(({ after }) => after.id),
  );
  const changed = edits.flatMap((edit) => {
    const stored = editable.get(edit.after.id) ?? [];
    return changedAmong(
      instancesAfterEdit(edit, stored, current),
      stored.map(({ instance }) => instance),
    );
  });
  await saveInstances(trx, current, changed);

  const isSettled = ({ state }: Instance): boolean => state === 'open' || isAnswered({ state });
  const involvesShifts = edits.some(({ before, after }) =>
    [before?.audience, after.audience].includes('onShift'),
  );
  if (!involvesShifts && changed.every(isSettled)) return;
  const ids = changed.map(({ id }) => id);
  await settleInstances(
    trx,
    current,
    addDays(today, -LIMITS.overdueDays),
    sql`instances.id = any(${ids})`,
  );
}

/** Stores new, changed and deleted tasks, and what core's rules make of their instances. */
export async function saveEdits(
  trx: Transaction,
  current: WorkspaceNow,
  all: StoredEdit[],
): Promise<void> {
  const edits = all.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  if (edits.length === 0) return;
  await checkPairs(trx, current.workspace.id, edits);
  for (const batch of inBatches(edits)) {
    await upsertMany(
      trx,
      'taskDefs',
      batch.map((edit) => toDefinition(edit, current)),
      { key: ['id'] },
    );
    await saveAssignments(trx, current, batch);
    await followEdits(trx, current, batch);
  }

  // A manager's phone keeps the days on which a summary is due.
  const managerIds = await activeManagerIds(trx, current.workspace.id);
  const people = edits.flatMap(({ before, after }) => [
    ...(before?.assigneeIds ?? []),
    ...after.assigneeIds,
  ]);
  await spreadNews(trx, current, unique([...people, ...managerIds]));
}

/** Brings the running instances in line with their tasks, deleted ones too, as if each had just been saved. */
export async function reapplyTasks(trx: Transaction, current: WorkspaceNow): Promise<void> {
  const { workspace, today } = current;
  const running = trx
    .selectFrom('instances')
    .select('taskDefId')
    .where('workspaceId', '=', workspace.id)
    .where('periodEnd', '>=', today);
  const tasks = await selectTasks(trx, workspace.id)
    .clearWhere()
    .where('id', 'in', running)
    .execute();
  for (const batch of inBatches(tasks.map((after) => ({ before: null, after }))))
    await followEdits(trx, current, batch);
}
