import { createSelector } from '@reduxjs/toolkit';
import type { ShiftTimes } from '@tikir/core/contract/shifts';
import { afterTap, tapConflict, type ClockTap } from '@tikir/core/shifts/taps';
import { isClockAction } from '../queue/actions';
import { selectWaiting } from '../queue/slice';
import { selectWorkspaceId } from '../selectors';
import type { RootState } from '../types';

export interface OwnShift {
  shift: ShiftTimes | null;
  pending: boolean;
}

function layOver(shift: ShiftTimes | null, tap: ClockTap): ShiftTimes | null {
  return tapConflict(shift, tap) ? shift : afterTap(shift, tap);
}

/** The person's latest shift in the open workspace, as it will be once the queue has been sent. */
export const selectOwnShift = createSelector(
  [selectWaiting, (state: RootState) => state.shifts, selectWorkspaceId],
  (waiting, shifts, workspaceId): OwnShift => {
    const taps = waiting.filter(isClockAction).filter((tap) => tap.workspaceId === workspaceId);
    const stored = workspaceId ? shifts[workspaceId] : undefined;
    return { shift: taps.reduce(layOver, stored ?? null), pending: taps.length > 0 };
  },
);
