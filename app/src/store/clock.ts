import { addSeconds, type Instant } from '@tikir/core/calendar/instants';
import { clockRead } from './session';
import type { Thunk } from './types';

/** The app's clock: the phone's, plus its last known offset from the server's. */
export function readNow(): Thunk<Instant> {
  return (_dispatch, getState, { device }) =>
    addSeconds(device.now(), getState().phone.clockOffsetMs / 1000);
}

/** Moves the screens on to the present minute, and so to a new day when one has begun. */
export function keepTime(): Thunk<void> {
  return (dispatch) => void dispatch(clockRead(dispatch(readNow())));
}
