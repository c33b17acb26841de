import { addDays } from '@tikir/core/calendar/days';
import type { HistoryStep, Instance, InstanceDetail } from '@tikir/core/contract/instances';
import { Refusal } from '@tikir/core/contract/refusal';
import { asSeenBy, historyAsSeenBy, isKeptFromOthers } from '@tikir/core/instances/privacy';
import { LONGEST_PERIOD_DAYS } from '@tikir/core/tasks/periods';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { INSTANCE_COLUMNS, selectInstances } from './queries';

const EARLIER_PERIODS = 7;

export function mayOpen({ member }: Caller, instance: Instance): boolean {
  return member.role === 'manager' || instance.memberId === member.id;
}

/** People who share a "one person is enough" period share its history. Anyone else's is their own. */
function sharesHistoryOf(instance: Instance): RawBuilder<boolean> {
  const { id, taskDefId, periodEnd, periodKey, completion } = instance;
  if (completion === 'everyone') return sql`instances.id = ${id}`;
  return sql`(task_def_id, period_end, period_key, completion)
    = (${taskDefId}, ${periodEnd}, ${periodKey}, ${completion})`;
}

function readHistory(db: Database, caller: Caller, instance: Instance): Promise<HistoryStep[]> {
  const steps = db
    .selectFrom('instanceSteps as steps')
    .innerJoin('instances', 'instances.id', 'steps.instanceId')
    .innerJoin('members', 'members.id', 'steps.memberId')
    .select([
      'steps.kind',
      'steps.memberId',
      'members.displayName as memberName',
      'steps.note',
      'steps.value',
      'steps.isProblem',
      'steps.at',
      'steps.arrivedAt',
    ])
    .orderBy('steps.sequence');

  if (!isKeptFromOthers(caller, instance)) return steps.where(sharesHistoryOf(instance)).execute();
  return steps
    .where('instances.id', '=', instance.id)
    .where('steps.memberId', '=', caller.member.id)
    .execute();
}

function readEarlier(db: Database, workspaceId: string, instance: Instance): Promise<Instance[]> {
  return selectInstances(db, workspaceId)
    .where('memberId', '=', instance.memberId)
    .where('taskDefId', '=', instance.taskDefId)
    .where('periodEnd', '<', instance.periodEnd)
    .where('periodEnd', '>=', addDays(instance.periodEnd, -EARLIER_PERIODS * LONGEST_PERIOD_DAYS))
    .orderBy('periodEnd', 'desc')
    .limit(EARLIER_PERIODS)
    .execute();
}

async function readSharedWith(
  db: Database,
  { workspace, member }: Caller,
  instance: Instance,
): Promise<Instance[]> {
  if (member.role !== 'manager' || instance.completion === 'everyone') return [];
  return selectInstances(db, workspace.id)
    .where(sharesHistoryOf(instance))
    .where('id', '!=', instance.id)
    .where('withdrawnAt', 'is', null)
    .execute();
}

export async function readInstance(
  db: Database,
  caller: Caller,
  id: string,
): Promise<InstanceDetail> {
  const workspaceId = caller.workspace.id;
  const instance = await db
    .selectFrom('instances')
    .select(INSTANCE_COLUMNS)
    .where((eb) => eb.and({ id, workspaceId }))
    .executeTakeFirst();
  if (!instance || !mayOpen(caller, instance)) throw new Refusal('not_found');

  const [history, earlier, sharedWith] = await Promise.all([
    readHistory(db, caller, instance),
    readEarlier(db, workspaceId, instance),
    readSharedWith(db, caller, instance),
  ]);
  // A withdrawn instance is hidden, but what was written on it can still be read.
  if (instance.withdrawnAt && instance.state === 'open' && history.length === 0)
    throw new Refusal('not_found');
  return {
    ...asSeenBy(caller, instance),
    history: historyAsSeenBy(caller, history),
    earlier: earlier.map((one) => asSeenBy(caller, one)),
    sharedWith,
  };
}

/** Takes an instance's problem off this manager's Home. */
export async function markOpened(db: Database, caller: Caller, id: string): Promise<void> {
  const { workspace, member, now } = caller;
  const instance = await selectInstances(db, workspace.id)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const sharingItsHistory = db
    .selectFrom('instances')
    .select('id')
    .where(sharesHistoryOf(instance));
  await db
    .updateTable('messages')
    .set({ openedAt: now, readAt: sql`coalesce(read_at, ${now})` })
    .where((eb) => eb.and({ memberId: member.id, kind: 'problem' }))
    .where('openedAt', 'is', null)
    .where(sql<boolean>`instance_ids && array${sharingItsHistory}`)
    .execute();
}
