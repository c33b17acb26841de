import type { Day } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import type { BoardEntry, BoardStatus } from '../contract/board';
import type { ShiftTimes } from '../contract/shifts';
import type { CountDay, CountedShift, SlotHours } from './countDay';
import { minutesOf, openBreakOf } from './times';

type Standing = Pick<
  BoardEntry,
  'status' | 'since' | 'workedMin' | 'lateMin' | 'earlyMin' | 'needsReview'
>;

interface PersonToday {
  onLeave: boolean;
  hours: SlotHours;
  /** Today's, and any from another day that is open or needs review. Earliest first. */
  shifts: (CountedShift & ShiftTimes)[];
}

function boardStatus(
  onLeave: boolean,
  open: ShiftTimes | undefined,
  hasWorked: boolean,
): BoardStatus {
  if (onLeave) return 'onLeave';
  if (open) return openBreakOf(open) ? 'onBreak' : 'working';
  return hasWorked ? 'finished' : 'notStarted';
}

export function standingOf(
  { onLeave, hours, shifts }: PersonToday,
  { today, now }: { today: Day; now: Instant },
  countDay: CountDay,
): Standing {
  const [first, ...rest] = shifts.filter(({ date }) => date === today);
  const day = first && countDay([first, ...rest], hours);
  const open = shifts.find(({ clockOut }) => clockOut === null);
  const runningMin = open && !open.needsReview ? minutesOf(open, now).workedMin : 0;
  return {
    status: boardStatus(onLeave, open, day !== undefined),
    since: open ? (openBreakOf(open)?.start ?? open.clockIn) : null,
    workedMin: (day?.workedMin ?? 0) + runningMin,
    lateMin: day?.lateMin ?? 0,
    earlyMin: day?.earlyMin ?? 0,
    needsReview: shifts.some((shift) => shift.needsReview),
  };
}
