import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LatestShift, Shift } from '@tikir/core/contract/shifts';
import { workspaceLeft } from './agendas';
import { actionConfirmed } from './queue';
import { isClockAction } from './queuedActions';
import { signedOut } from './session';
import { isNewer, shiftsRead } from './shifts';
import { withSameParts } from './withSameParts';

type OwnHours = Omit<LatestShift, 'shift'>;

const NONE: OwnHours = { recent: [], cells: [] };

/** The signed-in person's recent shifts and their schedule, by workspace id. */
const initialState: Record<string, OwnHours> = {};

export const hoursSlice = createSlice({
  name: 'hours',
  initialState,
  reducers: {
    cellsRead(
      hours,
      { payload }: PayloadAction<Pick<OwnHours, 'cells'> & { workspaceId: string }>,
    ) {
      const own = hours[payload.workspaceId];
      if (own) own.cells = withSameParts(own.cells, payload.cells);
      else hours[payload.workspaceId] = { ...NONE, cells: payload.cells };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(workspaceLeft, (hours, { payload }) => {
        delete hours[payload];
      })
      .addCase(shiftsRead, (hours, { payload }) => {
        const own = hours[payload.workspaceId];
        if (own) own.recent = withSameParts(own.recent, payload.recent);
      })
      .addCase(actionConfirmed, (hours, { payload: { action, reply } }) => {
        const own = hours[action.workspaceId];
        if (!own || !isClockAction(action)) return;
        const shift = reply as Shift;
        const stored = own.recent.find(({ id }) => id === shift.id);
        if (isNewer(shift, stored))
          own.recent = [...own.recent.filter((one) => one !== stored), shift];
      }),
});

export const { cellsRead } = hoursSlice.actions;
