import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LatestShift, Shift } from '@tikir/core/contract/shifts';
import { workspaceLeft } from './agendas';
import { actionConfirmed } from './queue';
import { isClockAction } from './queuedActions';
import { signedOut } from './session';
import { withSameParts } from './withSameParts';

/** The server's word on the signed-in person's latest shift, by workspace id. */
const initialState: Record<string, Shift> = {};

export function isNewer(reply: Shift, stored: Shift | undefined): boolean {
  if (!stored) return true;
  return reply.id === stored.id ? reply.version > stored.version : reply.clockIn >= stored.clockIn;
}

export const shiftsSlice = createSlice({
  name: 'shifts',
  initialState,
  reducers: {
    shiftsRead(
      shifts,
      { payload }: PayloadAction<Omit<LatestShift, 'cells'> & { workspaceId: string }>,
    ) {
      const { workspaceId, shift } = payload;
      if (shift) shifts[workspaceId] = withSameParts(shifts[workspaceId], shift);
      else delete shifts[workspaceId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(workspaceLeft, (shifts, { payload }) => {
        delete shifts[payload];
      })
      .addCase(actionConfirmed, (shifts, { payload: { action, reply } }) => {
        // A repeated tap gets its first reply, which may be out of date by now.
        if (isClockAction(action) && isNewer(reply as Shift, shifts[action.workspaceId]))
          shifts[action.workspaceId] = reply as Shift;
      }),
});

export const { shiftsRead } = shiftsSlice.actions;
