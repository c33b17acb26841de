import { byId, unique } from '@tikir/core/collections';
import type { DeliveryLogEntry, PhonePlanReport, Reach } from '@tikir/core/contract/reminders';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller, Session } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import { whyClosed } from '../messages/channels';
import { HAS_DEVICE } from '../messages/pushDevices';
import type { Ring } from './findRings';

/** Keeps a phone's word on what it has scheduled, for as long as that phone stays signed in. */
export async function savePhonePlan(
  db: Database,
  { member, now }: Caller,
  { tokenHash }: Session,
  { revision, coversUntil, alerts = [], turnedOff = false }: PhonePlanReport,
): Promise<void> {
  // A later day's instance isn't stored yet, so an unknown id stays. Only someone else's is dropped.
  const others = await db
    .selectFrom('instances')
    .select('id')
    .where('id', '=', anyOf(alerts.flatMap(({ instanceIds }) => instanceIds)))
    .where('memberId', '!=', member.id)
    .execute()
    .then(byId);
  const own = alerts.map(({ at, instanceIds }) => ({
    at,
    instanceIds: instanceIds.filter((id) => !others.has(id)),
  }));
  const plan = { revision, coversUntil, turnedOff, alerts: JSON.stringify(own), plannedAt: now };
  await db
    .insertInto('phonePlans')
    .values({ ...plan, memberId: member.id, tokenHash })
    .onConflict((conflict) => conflict.columns(['memberId', 'tokenHash']).doUpdateSet(plan))
    .execute();
}

type OnPhone = (
  memberId: string,
  rings: Ring[],
) => Pick<DeliveryLogEntry, 'setOnPhone' | 'alertsOff'>;

/** Says, of a person's rings, whether one of their phones had planned just those. */
export async function readPhonePlans(db: Database, all: Ring[]): Promise<OnPhone> {
  const people = await db
    .selectFrom('members')
    .select([
      'id',
      sql<boolean>`not push_enabled or coalesce((
        select bool_and(turned_off) from phone_plans where member_id = members.id), false)`.as(
        'alertsOff',
      ),
      sql<NonNullable<PhonePlanReport['alerts']>>`array(
        select alert from phone_plans, jsonb_array_elements(alerts) as alert
        where member_id = members.id and alert ->> 'at' = any(${unique(all.map(({ dueAt }) => dueAt))}))`.as(
        'alerts',
      ),
    ])
    .where('id', '=', anyOf(unique(all.map(({ memberId }) => memberId))))
    .execute()
    .then(byId);

  return (memberId, rings) => {
    const { alerts = [], alertsOff = false } = people.get(memberId) ?? {};
    const planned = new Set(
      alerts.flatMap(({ at, instanceIds }) => instanceIds.map((id) => `${at} ${id}`)),
    );
    return { alertsOff, setOnPhone: rings.every(({ dueAt, id }) => planned.has(`${dueAt} ${id}`)) };
  };
}

/** How a reminder would reach each active person. */
export async function listReach(
  services: Services,
  { workspace, now, today }: Caller,
): Promise<Reach[]> {
  const people = await services.db
    .selectFrom('members')
    .leftJoin('phonePlans', (join) =>
      join.onRef('phonePlans.memberId', '=', 'members.id').on('coversUntil', '>', now),
    )
    .select((eb) => [
      'members.id as memberId',
      'pushEnabled',
      'telegramChatId',
      HAS_DEVICE.as('hasDevice'),
      eb.fn.max('plannedAt').as('phonePlannedAt'),
      sql<string[]>`array(
        select task_def_id from live_assignments
        where member_id = members.id and reminder_revision > max(phone_plans.revision))`.as(
        'notPickedUp',
      ),
      jsonArrayFrom(
        eb
          .selectFrom('absences')
          .select(['from', 'to'])
          .whereRef('absences.memberId', '=', 'members.id')
          .where('to', '>=', today),
      ).as('away'),
    ])
    .where('workspaceId', '=', workspace.id)
    .where('active', '=', true)
    .groupBy('members.id')
    .execute();
  return people.map((person) => ({
    ...person,
    push: person.hasDevice && !whyClosed(services, 'push', person),
    telegram: !whyClosed(services, 'telegram', person),
    phone: person.phonePlannedAt !== null,
  }));
}
