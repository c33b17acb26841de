import { accountSlice } from './account';
import { agendasSlice } from './agendas';
import { alertsSlice } from './alerts';
import { confirmedSlice } from './confirmed';
import { draftsSlice } from './drafts';
import { hoursSlice } from './hours';
import { phoneSlice } from './phone';
import { queueSlice } from './queue';
import { sessionSlice } from './session';
import { shiftsSlice } from './shifts';
import { warningsSlice } from './warnings';

export const SLICES = [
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
] as const;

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
