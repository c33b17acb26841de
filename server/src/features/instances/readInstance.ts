import { addDays } from '@tikir/core/calendar/days';
import type { HistoryStep, Instance, InstanceDetail } from '@tikir/core/contract/instances';
import { Refusal } from '@tikir/core/contract/refusal';
import { siblingIdRange } from '@tikir/core/tasks/instanceId';
import { LONGEST_PERIOD_DAYS } from '@tikir/core/tasks/periods';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/identify';
import { selectInstances } from './queries';

const EARLIER_PERIODS = 7;

export function mayOpen({ member }: Caller, instance: Instance): boolean {
  return member.role === 'manager' || instance.memberId === member.id;
}

/** People who share a "one person is enough" period share its history. Anyone else's is their own. */
function readHistory(db: Database, { id, completion }: Instance): Promise<HistoryStep[]> {
  const { first, last } = completion === 'anyone' ? siblingIdRange(id) : { first: id, last: id };
  return db
    .selectFrom('instanceSteps as steps')
    .innerJoin('instances', 'instances.id', 'steps.instanceId')
    .innerJoin('members', 'members.id', 'steps.memberId')
    .select([
      'steps.kind',
      'steps.memberId',
      'members.displayName as memberName',
      'steps.note',
      'steps.at',
      'steps.arrivedAt',
    ])
    .where((eb) => eb.between('steps.instanceId', first, last))
    .where('instances.completion', '=', completion)
    .orderBy('steps.sequence')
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

export async function readInstance(
  db: Database,
  caller: Caller,
  id: string,
): Promise<InstanceDetail> {
  const instance = await selectInstances(db, caller.workspace.id)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!instance || !mayOpen(caller, instance)) throw new Refusal('not_found');
  const [history, earlier] = await Promise.all([
    readHistory(db, instance),
    readEarlier(db, caller.workspace.id, instance),
  ]);
  return { ...instance, history, earlier };
}
