import type { PhonePlanReport, Reach } from '@tikir/core/contract/reminders';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import type { Caller, Session } from '../accounts/identify';
import { whyClosed } from '../messages/channels';
import { HAS_DEVICE } from '../messages/pushDevices';

/** Keeps a phone's word on what it has scheduled, for as long as that phone stays signed in. */
export async function savePhonePlan(
  db: Database,
  { member, now }: Caller,
  { tokenHash }: Session,
  { revision, coversUntil }: PhonePlanReport,
): Promise<void> {
  if (!coversUntil) {
    await db
      .deleteFrom('phonePlans')
      .where('memberId', '=', member.id)
      .where('tokenHash', '=', tokenHash)
      .execute();
    return;
  }
  const plan = { revision, coversUntil, plannedAt: now };
  await db
    .insertInto('phonePlans')
    .values({ ...plan, memberId: member.id, tokenHash })
    .onConflict((conflict) => conflict.columns(['memberId', 'tokenHash']).doUpdateSet(plan))
    .execute();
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
