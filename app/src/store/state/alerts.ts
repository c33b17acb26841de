import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhonePlanReport } from '@tikir/core/contract/reminders';
import type { AlertPermission } from '../../services/device/alertTypes';
import { signedOut } from './session';

interface Alerts {
  /** Null until the system has been asked. */
  permission: AlertPermission | null;
  /** What each workspace's server was last told of this phone's plan, by workspace id. */
  reported: Record<string, PhonePlanReport>;
}

const initialState: Alerts = { permission: null, reported: {} };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    permissionRead(alerts, { payload }: PayloadAction<AlertPermission>) {
      alerts.permission = payload;
    },
    planReported(
      alerts,
      { payload }: PayloadAction<{ workspaceId: string; report: PhonePlanReport }>,
    ) {
      alerts.reported[payload.workspaceId] = payload.report;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (alerts) => {
      alerts.reported = {};
    }),
});

export const { permissionRead, planReported } = alertsSlice.actions;
