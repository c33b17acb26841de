import type { HistoryStep, Instance } from '@tikir/core/contract/instances';
import { reopened } from '@tikir/core/tasks/editInstance';
import { isAnswered, type TaskAction } from '@tikir/core/tasks/outcome';
import { reportsProblem } from '@tikir/core/tasks/takeStep';
import { sql, type Insertable } from 'kysely';
import type { Transaction } from '../../db/database';
import { columns, prepared, type Given } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import type { Caller } from '../accounts/identify';
import { spreadNews } from '../news/spreadNews';
import type { LockedInstance } from './lockInstance';
import { INSTANCE_COLUMNS } from './queries';
import { changedAmong, saveInstances } from './saveInstances';
import { settleInstances } from './settleInstances';

type StepRow = Insertable<Tables['instanceSteps']>;

const insertStep = prepared((db, given: Given<Required<Omit<StepRow, 'sequence'>>>) =>
  db
    .insertInto('instanceSteps')
    .values(
      columns(given, [
        'instanceId',
        'workspaceId',
        'forMemberId',
        'memberId',
        'kind',
        'note',
        'value',
        'isProblem',
        'at',
        'arrivedAt',
      ]),
    ),
);

/** A manager's step about a shared tick is filed with that tick, and so stays with it if the task turns private. */
function filedUnder({ instance, group }: LockedInstance, { actor }: TaskAction): Instance {
  if (actor.id === instance.memberId) return instance;
  return group.find(({ memberId }) => memberId === instance.doneFor) ?? instance;
}

/** Those that lost their answer may be over by now, or another shift's. Returns the named one as it then is. */
async function settleReopened(
  trx: Transaction,
  caller: Caller,
  instance: Instance,
  ids: string[],
): Promise<Instance> {
  await settleInstances(trx, caller, instance.periodEnd, sql`instances.id = any(${ids})`);
  return trx
    .selectFrom('instances')
    .select(INSTANCE_COLUMNS)
    .where('id', '=', instance.id)
    .executeTakeFirstOrThrow();
}

async function noteActivity(
  trx: Transaction,
  { member }: Caller,
  { kind, day }: TaskAction,
): Promise<void> {
  if ((kind !== 'complete' && kind !== 'unable') || day <= (member.lastAnsweredOn ?? '')) return;
  await trx
    .updateTable('members')
    .set({ lastAnsweredOn: day })
    .where('id', '=', member.id)
    .execute();
}

/** Adds a step to the history, and stores what it made of the instance and its group. */
export async function saveStep(
  trx: Transaction,
  caller: Caller,
  locked: LockedInstance,
  { step, action, after }: { step: HistoryStep['kind']; action: TaskAction; after: Instance[] },
): Promise<Instance> {
  const { instance, group, task } = locked;
  const { id: instanceId, memberId: forMemberId } = filedUnder(locked, action);
  await insertStep(trx, {
    ...action,
    instanceId,
    forMemberId,
    workspaceId: caller.workspace.id,
    memberId: action.actor.id,
    kind: step,
    isProblem: reportsProblem(instance, action),
    arrivedAt: caller.now,
  });

  const answeredIds = new Set(group.filter(isAnswered).map(({ id }) => id));
  const isReopened = (copy: Instance): boolean => answeredIds.has(copy.id) && !isAnswered(copy);
  const caughtUp = after.map((copy) => (isReopened(copy) ? reopened(copy, task, caller) : copy));
  const changed = changedAmong(caughtUp, group);
  await saveInstances(trx, caller, changed);
  await noteActivity(trx, caller, action);
  await spreadNews(
    trx,
    caller,
    after.map(({ memberId }) => memberId),
  );

  const reopenedIds = after.filter(isReopened).map(({ id }) => id);
  if (reopenedIds.length > 0) return settleReopened(trx, caller, instance, reopenedIds);
  return changed.find(({ id }) => id === instance.id) ?? instance;
}
