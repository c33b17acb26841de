import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addSeconds } from '../calendar/instants';
import { CLOCK_TAPS } from '../contract/shifts';
import { checkedTimes } from './checkTimes';
import { formatTimer } from './format';
import { afterTap, tapConflict } from './taps';
import { minuteOf, minutesOf, timerSeconds } from './times';

const NINE = '2027-03-08T09:00:00.000Z';
const after = (seconds) => addSeconds(NINE, seconds);
const working = { clockIn: NINE, clockOut: null, breaks: [] };
const SEEDED = { seed: 2027, numRuns: 500 };

function expectToAddUp(shift, now) {
  const { workedMin, breakMin } = minutesOf(shift, now);
  expect(Math.min(workedMin, breakMin)).toBeGreaterThanOrEqual(0);
  expect(workedMin + breakMin).toBe(minuteOf(shift.clockOut ?? now) - minuteOf(shift.clockIn));
}

test('after any taps, worked time and breaks make up the shift’s length, and neither is negative', () => {
  const anyTap = fc.record({
    kind: fc.constantFrom(...CLOCK_TAPS),
    seconds: fc.oneof(fc.integer({ min: -90, max: 90 }), fc.nat(20_000)),
  });
  fc.assert(
    fc.property(fc.array(anyTap, { maxLength: 30, size: 'max' }), (taps) => {
      let shift = working;
      let at = NINE;
      for (const { kind, seconds } of taps) {
        at = addSeconds(at, seconds);
        if (!tapConflict(shift, { kind, at })) shift = afterTap(shift, { kind, at });
      }
      expectToAddUp(shift, addSeconds(at, 3600));
    }),
    SEEDED,
  );
});

test('any times that a manager may save add up in the same way', () => {
  const anyTime = fc.nat(1200).map(after);
  const anyBreak = fc.record({ start: anyTime, end: fc.option(anyTime) });
  const anyTimes = fc.record({
    clockIn: anyTime,
    clockOut: fc.option(anyTime),
    breaks: fc.array(anyBreak, { minLength: 1, maxLength: 3 }),
  });
  const now = after(1200);
  const accepted = (entered) => {
    try {
      return checkedTimes(entered, now);
    } catch {
      return null;
    }
  };
  fc.assert(
    fc.property(anyTimes.map(accepted).filter(Boolean), (shift) => expectToAddUp(shift, now)),
    { ...SEEDED, numRuns: 200 },
  );
});

test('minutes count as the clock shows them, without seconds', () => {
  const shift = { clockIn: after(59), clockOut: after(121), breaks: [] };

  expect(minutesOf(shift, after(121))).toEqual({ workedMin: 2, breakMin: 0 });
});

test('the timer leaves ended breaks out', () => {
  const shift = { ...working, breaks: [{ start: after(60), end: after(660) }] };

  expect(formatTimer(timerSeconds(shift, after(4329)))).toBe('01:02:09');
});

test('during a break the timer shows the break', () => {
  const shift = { ...working, breaks: [{ start: after(3600), end: null }] };

  expect(timerSeconds(shift, after(3645))).toBe(45);
});

test('the timer stays at zero while the phone’s clock is behind the start', () => {
  expect(timerSeconds(working, after(-30))).toBe(0);
});

test('a tap that a slow call put seconds before the previous one counts as made with it', () => {
  const tap = { kind: 'clock-out', at: after(-3) };

  expect(tapConflict(working, tap)).toBeNull();
  expect(afterTap(working, tap).clockOut).toBe(NINE);
});

test('a finish time of "just now" from a slow phone ends the shift at the tap', () => {
  const tap = { kind: 'clock-out', at: after(60_000), finishedAt: after(60_060) };

  expect(tapConflict(working, tap)).toBeNull();
  expect(afterTap(working, tap).clockOut).toBe(tap.at);
});

test('a fifty-first break is refused', () => {
  const shift = { ...working, breaks: Array(50).fill({ start: NINE, end: NINE }) };

  expect(tapConflict(shift, { kind: 'break/start', at: after(60) })).toBe('too_many_breaks');
});
