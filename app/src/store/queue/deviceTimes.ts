import { CLOCK_TOLERANCE_MIN, type DeviceTimes } from '@tikir/core/calendar/actionTime';
import { addSeconds, MINUTE_MS } from '@tikir/core/calendar/instants';
import { callServer } from '../api/callServer';
import { readNow } from '../state/clock';
import type { QueuedAction } from '../state/queuedActions';
import type { Thunk } from '../state/types';

function isWrongClock(offsetMs: number): boolean {
  return Math.abs(offsetMs) > CLOCK_TOLERANCE_MIN * MINUTE_MS;
}

/**
 * When an action was made and when it is sent, both by the clock that the app had when it was made.
 * The server cancels whatever error that clock has left. Null when the server can't be reached.
 */
export function readDeviceTimes({
  at,
  deviceTime,
}: QueuedAction): Thunk<Promise<DeviceTimes | null>> {
  return async (dispatch, getState, { device }) => {
    const offsetThenMs = Date.parse(at) - Date.parse(deviceTime);
    if (isWrongClock(offsetThenMs)) {
      // The phone's clock may have been put right since, which must not move the action.
      const { error } = await dispatch(callServer({ url: '/health' }));
      if (error) return null;
      const now = dispatch(readNow());
      if (!isWrongClock(getState().phone.clockOffsetMs) && at <= now)
        return { deviceTime: at, sentAt: now };
    }
    return { deviceTime: at, sentAt: addSeconds(device.now(), offsetThenMs / 1000) };
  };
}
