import { createSelector } from '@reduxjs/toolkit';
import type { Calendar } from '@tikir/core/calendar/workingDay';
import { ascending } from '@tikir/core/collections';
import type { Cell } from '@tikir/core/contract/schedule';
import type { Shift, ShiftTimes } from '@tikir/core/contract/shifts';
import { dayOfShift } from '@tikir/core/shifts/slots';
import { afterTap, isDoubtfulEnd, tapConflict, type ClockTap } from '@tikir/core/shifts/taps';
import { isClockAction } from '../state/queuedActions';
import { selectMembership, selectWaiting, selectWorkspaceId } from '../state/selectors';
import type { RootState } from '../state/types';

/** As much of a shift as a phone can work out before the server has seen it. */
export type TappedShift = ShiftTimes & Pick<Shift, 'date' | 'slotEnd' | 'needsReview'>;

export interface OwnShift {
  shift: TappedShift | null;
  /** The other shifts of its day, earliest first. */
  earlier: TappedShift[];
  pending: boolean;
}

const NO_CELLS: Cell[] = [];

function selectOwnHours(state: RootState): RootState['hours'][string] | undefined {
  return state.hours[selectWorkspaceId(state) ?? ''];
}

export function selectOwnCells(state: RootState): Cell[] {
  return selectOwnHours(state)?.cells ?? NO_CELLS;
}

function layOver(
  shifts: TappedShift[],
  tap: ClockTap,
  calendar: Calendar,
  cells: Cell[],
): TappedShift[] {
  const latest = shifts.at(-1) ?? null;
  if (tapConflict(latest, tap)) return shifts;
  const times = afterTap(latest, tap);
  if (latest && tap.kind !== 'clock-in')
    return [
      ...shifts.slice(0, -1),
      { ...latest, ...times, needsReview: isDoubtfulEnd(latest, tap) },
    ];

  const schedule = cells.filter((cell) => cell.kind === 'hours');
  return [
    ...shifts,
    { ...times, ...dayOfShift(calendar, times.clockIn, schedule), needsReview: false },
  ];
}

/** The stored shifts of the open workspace, ending with the latest. */
const selectStoredShifts = createSelector(
  [(state: RootState) => state.shifts[selectWorkspaceId(state) ?? ''], selectOwnHours],
  (latest, hours): TappedShift[] => {
    if (!latest) return [];
    const others = hours?.recent.filter(({ id }) => id !== latest.id) ?? [];
    return [...others.sort((a, b) => ascending(a.clockIn, b.clockIn)), latest];
  },
);

/** The person's latest shift in the open workspace, as it will be once the queue has been sent. */
export const selectOwnShift = createSelector(
  [selectWaiting, selectStoredShifts, selectOwnCells, selectMembership],
  (waiting, stored, cells, membership): OwnShift => {
    if (!membership) return { shift: null, earlier: [], pending: false };
    const { workspace } = membership;
    const taps = waiting.filter(isClockAction).filter((tap) => tap.workspaceId === workspace.id);
    const shifts = taps.reduce((before, tap) => layOver(before, tap, workspace, cells), stored);
    const shift = shifts.at(-1) ?? null;
    const earlier = shifts.slice(0, -1).filter(({ date }) => date === shift?.date);
    return { shift, earlier, pending: taps.length > 0 };
  },
);
