import { addDays } from '@tikir/core/calendar/days';
import type { List } from '@tikir/core/contract/common';
import type { Instance, InstanceQuery, Today, TodayQuery } from '@tikir/core/contract/instances';
import { asSeenBy } from '@tikir/core/instances/privacy';
import { LONGEST_PERIOD_DAYS } from '@tikir/core/tasks/periods';
import { whoseRows, type Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { pageOf, wholeList } from '../../db/pages';
import { prepared, type Given } from '../../db/prepared';
import { isListed } from './conditions';
import { selectInstances, type InstanceQueryBuilder } from './queries';

const PAGE_SIZE = 5000;

async function readPage(
  all: InstanceQueryBuilder,
  caller: Caller,
  asked: TodayQuery,
): Promise<List<Instance>> {
  const memberId = whoseRows(caller, asked.memberId);
  let query = all.orderBy('id').limit(PAGE_SIZE + 1);
  if (memberId) query = query.where('memberId', '=', memberId);
  if (asked.cursor) query = query.where('id', '>', asked.cursor);
  const instances = await query.execute();
  return pageOf(
    instances.map((instance) => asSeenBy(caller, instance)),
    PAGE_SIZE,
  );
}

const selectPersonToday = prepared(
  (db, given: Given<Record<'workspaceId' | 'memberId' | 'today', string>>) =>
    selectInstances(db, given('workspaceId'))
      .where('memberId', '=', given('memberId'))
      .where(isListed(given('today')))
      .orderBy('id'),
);

/** One person's instances of the current periods. They always fit one page. */
async function listPersonToday(
  db: Database,
  caller: Caller,
  memberId: string,
): Promise<Instance[]> {
  const { workspace, today } = caller;
  const instances = await selectPersonToday(db, { workspaceId: workspace.id, memberId, today });
  return instances.map((instance) => asSeenBy(caller, instance));
}

/** The instances of the current periods. */
export async function listToday(db: Database, caller: Caller, asked: TodayQuery): Promise<Today> {
  const { id, revision } = caller.workspace;
  const memberId = whoseRows(caller, asked.memberId);
  if (memberId) return { ...wholeList(await listPersonToday(db, caller, memberId)), revision };
  const current = selectInstances(db, id).where(isListed(caller.today));
  return { ...(await readPage(current, caller, asked)), revision };
}

/** The instances that are due in a range of days. */
export function listInstances(
  db: Database,
  caller: Caller,
  asked: InstanceQuery,
): Promise<List<Instance>> {
  const { state, taskDefId } = asked;
  const due = selectInstances(db, caller.workspace.id)
    .where((eb) => eb.and({ state, taskDefId }))
    // What another shift missed is not this person's miss.
    .where((eb) => eb('answerable', '=', true).or('state', 'not in', ['missed', 'excused']))
    .where((eb) => eb.between('dueDate', asked.from, asked.to))
    // Implied by the due day, and stated because the index is on the period's end.
    .where((eb) => eb.between('periodEnd', asked.from, addDays(asked.to, LONGEST_PERIOD_DAYS)));
  return readPage(due, caller, asked);
}
