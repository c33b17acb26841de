import { addSeconds, type Instant } from '@tikir/core/calendar/instants';
import type { Device } from '../../services/device/device';
import { clockRead } from './session';
import type { RootState, Thunk } from './types';

/** The app's clock: the phone's, plus its last known offset from the server's. */
export function correctedNow(device: Device, { phone }: RootState): Instant {
  return addSeconds(device.now(), phone.clockOffsetMs / 1000);
}

export function readNow(): Thunk<Instant> {
  return (_dispatch, getState, { device }) => correctedNow(device, getState());
}

/** Moves the screens on to the present minute, and so to a new day when one has begun. */
export function keepTime(): Thunk<void> {
  return (dispatch) => void dispatch(clockRead(dispatch(readNow())));
}
