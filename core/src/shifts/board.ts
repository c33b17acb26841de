import { addDays, type Day } from '../calendar/days';
import { addMinutes, type Instant } from '../calendar/instants';
import { dayStart, type Calendar } from '../calendar/workingDay';
import type { BoardEntry, BoardStatus } from '../contract/board';
import type { Shift, ShiftTimes } from '../contract/shifts';
import type { Workspace } from '../contract/workspaces';
import { countDay, type CountedShift } from './countDay';
import { hasOverrun, isNear, slotSpan, type DayHours } from './slots';
import { minutesOf, openBreakOf } from './times';

type ClockStanding = Omit<BoardEntry, 'memberId' | 'displayName' | 'openTasks' | 'dayOff'>;

interface Present {
  workspace: Calendar;
  today: Day;
  now: Instant;
}

interface PersonToday {
  onLeave: boolean;
  /** Today's hours and tomorrow's. */
  schedule: DayHours[];
  /** Those since yesterday, and any older one that is open or needs review. Earliest first. */
  shifts: (CountedShift & ShiftTimes & Pick<Shift, 'id' | 'slotEnd'>)[];
}

/** The hours for which someone is expected: tomorrow's once they are near, else today's. */
function hoursDue(schedule: DayHours[], { workspace, today, now }: Present): DayHours | undefined {
  const tomorrows = schedule.find(({ date }) => date === addDays(today, 1));
  if (tomorrows && isNear(slotSpan(workspace, tomorrows).start, now)) return tomorrows;
  return schedule.find(({ date }) => date === today);
}

/** Whether their last shift is today's or ended today, and their next hours are not yet near. */
export function hasFinished(
  last: Pick<Shift, 'date' | 'clockOut'>,
  schedule: DayHours[],
  present: Present,
): boolean {
  const { workspace, today, now } = present;
  const next = hoursDue(schedule, present);
  if (next && next.date > last.date && isNear(slotSpan(workspace, next).start, now)) return false;
  return (
    last.date >= today || (last.clockOut !== null && last.clockOut >= dayStart(workspace, today))
  );
}

export function boardStatus(
  onLeave: boolean,
  running: ShiftTimes | undefined,
  hasWorked: boolean,
): BoardStatus {
  if (onLeave) return 'onLeave';
  if (running) return openBreakOf(running) ? 'onBreak' : 'working';
  return hasWorked ? 'finished' : 'notStarted';
}

export function clockStandingOf(
  { onLeave, schedule, shifts }: PersonToday,
  present: Present & { workspace: Pick<Workspace, 'lateGraceMin'> },
): ClockStanding {
  const { workspace, today, now } = present;
  const last = shifts.at(-1);
  const open = shifts.find(({ clockOut }) => clockOut === null);
  const running = open?.needsReview ? undefined : open;
  const isUnended = open && (open.needsReview || (open.date < today && hasOverrun(open, now)));

  const shown = running ?? (last && hasFinished(last, schedule, present) ? last : undefined);
  const [first, ...rest] = shifts.filter(({ date }) => date === shown?.date);
  const day = first && countDay([first, ...rest]);
  const status = boardStatus(onLeave, running, day !== undefined);
  const due = hoursDue(schedule, present);
  const lateFrom = due && addMinutes(slotSpan(workspace, due).start, workspace.lateGraceMin + 1);

  return {
    status,
    since: running ? (openBreakOf(running)?.start ?? running.clockIn) : null,
    workedMin: (day?.workedMin ?? 0) + (running ? minutesOf(running, now).workedMin : 0),
    lateMin: day?.lateMin ?? 0,
    earlyMin: day?.earlyMin ?? 0,
    needsReview: shifts.some((shift) => shift.needsReview),
    unendedShift: isUnended ? { id: open.id, date: open.date } : null,
    slotStart: due?.start ?? null,
    notInYet: status === 'notStarted' && lateFrom !== undefined && now >= lateFrom,
  };
}
