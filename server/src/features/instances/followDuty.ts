import { earlierDay, laterDay, type Day } from '@tikir/core/calendar/days';
import { unique } from '@tikir/core/collections';
import { isOnDuty } from '@tikir/core/tasks/duty';
import { lateFrom } from '@tikir/core/tasks/standing';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../db/database';
import { readAttendance } from '../absences/readAttendance';
import type { WorkspaceNow } from '../accounts/identify';
import { lastsUntil } from './conditions';

/** Stores whose the on-shift instances are, of those that last until `since` or later. */
export async function followDuty(
  trx: Transaction,
  current: WorkspaceNow,
  since: Day,
  only: RawBuilder<boolean>,
): Promise<void> {
  const { workspace, today } = current;
  // Locked before the hours are read, so that of two changes at once the later one's verdict stays.
  const instances = await trx
    .selectFrom('instances')
    .select(['id', 'memberId', 'dueDate', 'reminderTime', 'remindFrom', 'followsShift'])
    .select(['onDuty', 'answerable', 'savedLate', lastsUntil(today).as('isRunning')])
    .where('workspaceId', '=', workspace.id)
    .where(lastsUntil(since))
    .where(sql<boolean>`(follows_shift or not answerable)`)
    .where(only)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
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
    const savedLate = followsShift && lateFrom(workspace, instance) === null;
    const answerable = onDueDay && !savedLate;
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
