import { toInstant, type Instant } from '@tikir/core/calendar/instants';
import { systemClock, type Clock } from '@tikir/server/context/clock';

export interface FakeClock extends Clock {
  set(now: Instant): void;
}

/** A clock that can be set, and runs on from there. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    now: () => toInstant(Date.now() + offsetMs),
    sleep: systemClock.sleep,
    set: (now) => {
      offsetMs = Date.parse(now) - Date.now();
    },
  };
}
