import { earlierDay, laterDay, type Day } from '@tikir/core/calendar/days';
import { dayEnd } from '@tikir/core/calendar/workingDay';
import { unique } from '@tikir/core/collections';
import { isOnDuty } from '@tikir/core/instances/duty';
import { lateFrom } from '@tikir/core/instances/standing';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Database, Transaction } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import { readAttendance } from '../attendance/readAttendance';
import { lastsUntil, runsSince } from './conditions';

const DUTY_COLUMNS = [
  'id',
  'memberId',
  'dueDate',
  'reminderTime',
  'remindFrom',
  'followsShift',
  'onDuty',
  'answerable',
  'savedLate',
] as const;

type Duty = Pick<Selectable<Tables['instances']>, (typeof DUTY_COLUMNS)[number]> & {
  isRunning: boolean;
};

// Locked before the hours are read, so that of two changes at once the later one's verdict stays.
function lockDuties(
  db: Database,

  today: Day | RawBuilder<Day>,
): SelectQueryBuilder<Tables, 'instances', Duty> {
  return db
    .selectFrom('instances')
    .select([...DUTY_COLUMNS, lastsUntil(today).as('isRunning')])

    .where(sql<boolean>`(follows_shift or not answerable)`)
    .orderBy('id')
    .forNoKeyUpdate();
}

const lockDutiesOfPerson = prepared(
  (db, given: Given<{ memberId: string; since: Day; today: Day }>) =>
    lockDuties(db, given('today'))
      .where(runsSince(given('since'), given('today')))
      .where('memberId', '=', given('memberId')),
);

async function rejudgeDuties(
  trx: Transaction,
  current: WorkspaceNow,
  instances: Duty[],
): Promise<void> {
  const { workspace, today } = current;
  if (instances.length === 0) return;

  const days = unique([today, ...instances.map(({ dueDate }) => dueDate)]);
  const attendanceOf = await readAttendance(
    trx,
    unique(instances.map(({ memberId }) => memberId)),
    {
      from: days.reduce(earlierDay),
      to: days.reduce(laterDay),
    },
  );
  const changed = instances.flatMap((instance) => {
    const { id, dueDate, isRunning, followsShift } = instance;
    const isOnDutyOn = (day: Day): boolean =>
      isOnDuty(instance, attendanceOf(instance.memberId), { ...current, today: day });
    const onDueDay = isOnDutyOn(dueDate);
    const onDuty = isRunning && dueDate < today ? isOnDutyOn(today) : onDueDay;
    // Who missed it is judged on its due day, whatever was edited after that.
    const isJudged = followsShift && (instance.remindFrom ?? '') >= dayEnd(workspace, dueDate);
    const savedLate = isJudged
      ? instance.savedLate
      : followsShift && lateFrom(workspace, instance) === null;
    const answerable = isJudged ? instance.answerable : onDueDay && !savedLate;
    const isSame =
      onDuty === instance.onDuty &&
      answerable === instance.answerable &&
      savedLate === instance.savedLate;
    return isSame ? [] : { id, on_duty: onDuty, answerable, saved_late: savedLate };
  });
  if (changed.length === 0) return;

  await sql`
    update instances
    set (on_duty, answerable, saved_late) = (duty.on_duty, duty.answerable, duty.saved_late),
        version = version + 1
    from json_to_recordset(${JSON.stringify(changed)})
      as duty (id uuid, on_duty boolean, answerable boolean, saved_late boolean)
    where instances.id = duty.id`.execute(trx);
}

/** Stores whose the on-shift instances are, of those that last until `since` or later. */
export async function followDuty(
  trx: Transaction,
  current: WorkspaceNow,
  since: Day,
  only: RawBuilder<boolean>,
): Promise<void> {
  const instances = await lockDuties(trx, current.today)
    .where(lastsUntil(since))
    .where('workspaceId', '=', current.workspace.id)
    .where(only)
    .execute();
  await rejudgeDuties(trx, current, instances);
}

/** The same for one person's, as each clock tap needs. */
export async function followDutyOf(
  trx: Transaction,
  current: WorkspaceNow,
  since: Day,
  memberId: string,
): Promise<void> {
  const instances = await lockDutiesOfPerson(trx, { memberId, since, today: current.today });
  await rejudgeDuties(trx, current, instances);
}
