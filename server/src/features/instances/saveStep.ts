import type { HistoryStep, Instance } from '@tikir/core/contract/instances';
import { reopened } from '@tikir/core/instances/editInstance';
import { isAnswered, type TaskAction } from '@tikir/core/instances/outcome';
import { reportsProblem } from '@tikir/core/instances/takeStep';
import { sql, type Insertable } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { columns, prepared, type Given } from '../../db/prepared';
import type { Tables } from '../../db/tables';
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

/** A manager's step about a shared answer is filed with that answer, and so stays with it if the task turns private. */
export function filedUnder(
  { instance, group }: LockedInstance,
  { kind, actor }: TaskAction,
): Instance {
  if (actor.id === instance.memberId || instance.state === 'unable') return instance;
  const unable = kind === 'complete' ? undefined : group.find(({ state }) => state === 'unable');
  return group.find(({ memberId }) => memberId === instance.doneFor) ?? unable ?? instance;
}

/** A tick from before a change of frequency was today's answer, so the new frequency doesn't ask again today. */
async function withdrawReplacement(
  trx: Transaction,
  { now, today }: Caller,
  ticked: Instance,
): Promise<void> {
  const { taskDefId, completion, frequency, memberId } = ticked;
  await trx
    .updateTable('instances')
    .set({ withdrawnAt: now, withdrawnOn: today, overdueUntil: null, version: sql`version + 1` })
    .where((eb) =>
      eb.and({
        taskDefId,
        dueDate: today,
        state: 'open',
        ...(completion === 'everyone' && { memberId }),
      }),
    )
    .where('periodEnd', '>=', today)
    .where('frequency', '!=', frequency)
    .where('withdrawnAt', 'is', null)
    .execute();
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
    value: step === 'note' ? (action.value ?? instance.value) : action.value,
    isProblem: reportsProblem(instance, action),
    arrivedAt: caller.now,
  });

  const answeredIds = new Set(group.filter(isAnswered).map(({ id }) => id));
  const isReopened = (copy: Instance): boolean => answeredIds.has(copy.id) && !isAnswered(copy);
  const caughtUp = after.map((copy) =>
    isReopened(copy) ? reopened(copy, task, caller, copy.id === instanceId) : copy,
  );
  const changed = changedAmong(caughtUp, group);
  await saveInstances(trx, caller, changed);
  if (step === 'complete' && instance.withdrawnAt && action.day === caller.today)
    await withdrawReplacement(trx, caller, instance);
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
