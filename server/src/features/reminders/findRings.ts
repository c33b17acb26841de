import type { Instant } from '@tikir/core/calendar/instants';
import { dayStart, type Time } from '@tikir/core/calendar/workingDay';
import { ringsAt, whySilent, type ReminderFacts } from '@tikir/core/reminders/ringing';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/database';
import { isAway } from '../absences/isAway';
import type { WorkspaceNow } from '../accounts/identify';
import type { Ring } from './sendReminders';

interface Candidate extends ReminderFacts {
  id: string;
  memberId: string;
  title: string;
  reminderTime: Time | null;
  /** How far ahead the person's phone has scheduled, if it knows of this reminder. */
  phoneCoversUntil: Instant | null;
}

function findCandidates(
  db: Database,
  { workspace, today }: WorkspaceNow,
  which: Expression<SqlBool>,
): Promise<Candidate[]> {
  const phoneCoversUntil = sql<Instant | null>`(
    select max(covers_until) from phone_plans
    where phone_plans.member_id = members.id and revision >= reminder_revision)`;
  return (
    db
      .selectFrom('instances')
      .innerJoin('taskDefs', 'taskDefs.id', 'instances.taskDefId')
      .innerJoin('members', 'members.id', 'instances.memberId')
      .innerJoin('assignments', (join) =>
        join
          .onRef('assignments.taskDefId', '=', 'taskDefs.id')
          .onRef('assignments.memberId', '=', 'members.id'),
      )
      .select([
        'instances.id',
        'instances.memberId',
        'instances.title',
        'state',
        'reminderTime',
        'remindFrom',
        'active',
        isAway('members.id', today).as('away'),
        phoneCoversUntil.as('phoneCoversUntil'),
      ])
      .where('instances.workspaceId', '=', workspace.id)
      .where('taskDefs.workspaceId', '=', workspace.id)
      .where('periodEnd', '>=', today)
      // A deactivated person's instances are withdrawn, and the log should still say why they were silent.
      .where((eb) => eb.or([eb('withdrawnAt', 'is', null), eb('active', '=', false)]))
      .where(which)
      .orderBy('taskDefs.position')
      .execute()
  );
}

/** The due and overdue instances of the tasks that have one of these reminder times. */
export async function findTimedRings(
  db: Database,
  current: WorkspaceNow,
  times: Time[],
): Promise<Ring[]> {
  if (times.length === 0) return [];
  const { workspace, today } = current;
  const candidates = await findCandidates(
    db,
    current,
    sql`reminder_time = any(${times}) and instances.due_date <= ${today}`,
  );
  return times.flatMap((time) => {
    const dueAt = ringsAt(workspace, today, time);
    return candidates
      .filter((candidate) => candidate.reminderTime === time)
      .map((candidate) => ({
        ...candidate,
        dueAt,
        silence: whySilent(candidate, dueAt),
        setOnPhone: dueAt < (candidate.phoneCoversUntil ?? ''),
      }));
  });
}

/** Removes the snoozes that have run out, and returns today's. Earlier days' are dropped. */
export async function takeSnoozedRings(trx: Database, current: WorkspaceNow): Promise<Ring[]> {
  const { workspace, now, today } = current;
  const snoozes = await trx
    .deleteFrom('snoozes')
    .where('workspaceId', '=', workspace.id)
    .where('dueAt', '<=', now)
    .returning(['instanceId', 'dueAt'])
    .execute();
  const todays = snoozes.filter((snooze) => snooze.dueAt >= dayStart(workspace, today));
  if (todays.length === 0) return [];

  const dueAts = new Map(todays.map((snooze) => [snooze.instanceId, snooze.dueAt]));
  const candidates = await findCandidates(
    trx,
    current,
    sql`instances.id = any(${[...dueAts.keys()]})`,
  );
  return candidates.map((candidate) => ({
    ...candidate,
    dueAt: dueAts.get(candidate.id) ?? now,
    silence: whySilent(candidate, now),
    setOnPhone: false,
  }));
}

/** All of one person's open tasks that are due or overdue, to ring at once. */
export async function findOpenRings(
  db: Database,
  current: WorkspaceNow,
  memberId: string,
): Promise<Ring[]> {
  const { now, today } = current;
  const candidates = await findCandidates(
    db,
    current,
    sql`members.id = ${memberId} and state = 'open' and instances.due_date <= ${today}`,
  );
  return candidates.map((candidate) => ({
    ...candidate,
    dueAt: now,
    silence: whySilent({ ...candidate, remindFrom: now }, now),
    setOnPhone: false,
  }));
}
