import { wasSentLater } from '@tikir/core/calendar/actionTime';
import type { Day } from '@tikir/core/calendar/days';
import { todayAt } from '@tikir/core/calendar/workingDay';
import type { Instance } from '@tikir/core/contract/instances';
import {
  isAnswered,
  outcomeAfter,
  outcomeOf,
  type Outcome,
  type TaskAction,
} from '@tikir/core/tasks/outcome';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { columns, prepared, type Given } from '../../db/prepared';
import type { WorkspaceNow } from '../accounts/identify';
import { closePeriods } from '../tasks/closePeriods';
import { liveTasks } from '../tasks/queries';
import { applyEdits, syncInstances, withdrawRepeatedOneOffs } from '../tasks/syncInstances';
import type { LockedInstance } from './lockInstance';
import { INSTANCE_COLUMNS } from './queries';

/** A tick reaches the colleagues who are still waiting. What follows it reaches those it finished. */
export function affectedBy(
  { kind }: TaskAction,
  instance: LockedInstance,
  group: LockedInstance[],
): LockedInstance[] {
  const isWaiting = ({ state, withdrawnAt }: LockedInstance): boolean =>
    (state === 'open' || state === 'missed') && !withdrawnAt;
  const sharesTheTick = ({ state }: LockedInstance): boolean =>
    state === 'done' && instance.state === 'done';
  const follows = kind === 'complete' ? isWaiting : sharesTheTick;
  return group.filter((other) => other === instance || follows(other));
}

/** A reopened instance takes the edits that passed it by, or is closed if its period is over. */
async function catchUp(
  trx: Database,
  current: WorkspaceNow,
  instance: Instance,
  ids: string[],
): Promise<Instance> {
  const { workspace } = current;
  const tasks = await liveTasks(trx, workspace.id)
    .selectAll()
    .where('id', '=', instance.taskDefId)
    .execute();
  // A one-off may have moved to a date on which this tick kept it from being asked again.
  if (instance.frequency === 'once') await syncInstances(trx, current, tasks);
  else await applyEdits(trx, current, tasks);
  await closePeriods(trx, workspace.id, instance.periodEnd, sql`id = any(${ids})`);
  return trx
    .selectFrom('instances')
    .select(INSTANCE_COLUMNS)
    .where('id', '=', instance.id)
    .executeTakeFirstOrThrow();
}

interface OutcomeUpdate extends Outcome {
  ids: string[];
  sentLater: boolean;
  answeredOn: Day | null;
  isNoteEdit: boolean;
}

const updateOutcome = prepared((db, given: Given<OutcomeUpdate>) =>
  db
    .updateTable('instances')
    .set({
      ...columns(given, [
        'state',
        'note',
        'doneAt',
        'doneBy',
        'doneFor',
        'sentBackReason',
        'sentLater',
      ]),
      answeredOn: sql`case when ${given('isNoteEdit')} then answered_on else ${given('answeredOn')} end`,
      version: sql`version + 1`,
    })
    .where('id', '=', sql<string>`any(${given('ids')})`),
);

/** Stores what an allowed action makes of the instance and of those that share it. */
export async function saveOutcome(
  trx: Database,
  current: WorkspaceNow,
  action: TaskAction,
  instance: LockedInstance,
  group: LockedInstance[],
): Promise<Instance> {
  // Taking back a "Couldn't do it" can't reopen what a colleague has done since.
  const doneSince = instance.state === 'unable' && group.find(({ state }) => state === 'done');
  const wanted = outcomeAfter(instance, action);
  const outcome = doneSince && !isAnswered(wanted) ? outcomeOf(doneSince) : wanted;

  const isNoteEdit = action.kind === 'note';
  const sentLater = isNoteEdit
    ? instance.sentLater
    : isAnswered(outcome) && wasSentLater(action.at, current.now);
  const answeredOn = isAnswered(outcome) ? todayAt(current.workspace, action.at) : null;
  const ids = affectedBy(action, instance, group).map(({ id }) => id);
  await updateOutcome(trx, { ...outcome, ids, sentLater, answeredOn, isNoteEdit });

  if (!isAnswered(outcome)) return catchUp(trx, current, instance, ids);
  if (instance.withdrawnAt) await withdrawRepeatedOneOffs(trx, current, [instance.taskDefId]);
  return { ...instance, ...outcome, sentLater, version: instance.version + 1 };
}
