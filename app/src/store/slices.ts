import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../services/api/api';
import { accountSlice } from './account';
import { agendasSlice } from './agendas';
import { alertsSlice } from './alerts/slice';
import { confirmedSlice } from './confirmed';
import { draftsSlice } from './drafts';
import { phoneSlice } from './phone';
import { queueSlice } from './queue/slice';
import { sessionSlice } from './session';
import { hoursSlice } from './shifts/hoursSlice';
import { shiftsSlice } from './shifts/slice';
import { warningsSlice } from './warnings';

export const slices = combineSlices(
  api,
  accountSlice,
  agendasSlice,
  alertsSlice,
  confirmedSlice,
  draftsSlice,
  hoursSlice,
  phoneSlice,
  queueSlice,
  sessionSlice,
  shiftsSlice,
  warningsSlice,
);

/** The slices that are copied to storage, so that the app opens with no network. */
export const COPIED_SLICES = [
  'phone',
  'account',
  'agendas',
  'drafts',
  'hours',
  'shifts',
  'warnings',
] as const;
