import { addDays, laterDay } from '@tikir/core/calendar/days';
import type { Outlook, TaskDraft } from '@tikir/core/contract/tasks';
import { outlookOf } from '@tikir/core/reminders/outlook';
import { PLAN_DAYS } from '@tikir/core/reminders/phonePlan';
import { changedTask } from '@tikir/core/tasks/changedTask';
import { lastOverdueDay } from '@tikir/core/tasks/periods';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { readAttendance } from '../attendance/readAttendance';
import { blankTask } from './createTask';
import { findTask } from './queries';
import { readEditable, readSetting } from './readSetting';

/** What would happen if the draft were saved now. It stores nothing. */
export async function readOutlook(
  db: Database,
  caller: Caller,
  { id, ...changes }: TaskDraft,
): Promise<Outlook> {
  const { workspace, today } = caller;
  const before = id ? await findTask(db, workspace.id, id) : null;
  const after = changedTask(before ?? blankTask(workspace), changes, await readSetting(db, caller));
  const to = laterDay(addDays(today, PLAN_DAYS), lastOverdueDay(after.dueDate ?? today));
  const [editable, attendanceOf] = await Promise.all([
    readEditable(db, today, [after.id]),
    readAttendance(db, after.assigneeIds, { from: today, to }),
  ]);
  return outlookOf({ before, after }, editable.get(after.id) ?? [], {
    ...caller,
    attendanceOf,
    rungTimes: workspace.rungTimes,
  });
}
