import { createFakeClock, type FakeClock } from '../fakeClock';

/** A clock that wakes its sleepers when it is set, so that the server's own sweep finds the work. */
export function createSteppedClock(): FakeClock {
  const clock = createFakeClock();
  let untilNextStep = new AbortController();
  return {
    now: clock.now,
    sleep: (ms, signal) => clock.sleep(ms, AbortSignal.any([signal, untilNextStep.signal])),
    set: (now) => {
      clock.set(now);
      untilNextStep.abort();
      untilNextStep = new AbortController();
    },
  };
}
