import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, eachDay } from '../calendar/days';
import { addSeconds } from '../calendar/instants';
import { instantAt } from '../calendar/workingDay';
import { dayOfShift, daysAround, hasOverrun, punctualityOf } from './slots';

const ISTANBUL = { timeZone: 'Europe/Istanbul', dayStartsAt: '00:00' };
const ZONES = [
  'Europe/Istanbul',
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
const CLOCK_CHANGES = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
];

const inMarch = (time) => new Date(`2027-03-${time.replace(' ', 'T')}+03:00`).toISOString();
const timeOf = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);

test.each(Array.from({ length: 24 }, (_, hour) => hour))(
  'arriving n minutes from a slot in hour %i is n minutes late or on time, on the slot’s own day',
  (hour) => {
    const arrivals = fc.record({
      timeZone: fc.constantFrom(...ZONES),
      dayStartsAt: fc.integer({ min: 0, max: 12 }).map((halves) => timeOf(halves * 30)),
      date: fc
        .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -2, max: 2 }))
        .map(([day, by]) => addDays(day, by)),
      startMin: fc.constantFrom(0, 15, 30, 59).map((minute) => hour * 60 + minute),
      lengthMin: fc.integer({ min: 5 * 60, max: 14 * 60 }),
      lateGraceMin: fc.integer({ min: 0, max: 30 }),
      n: fc.integer({ min: -120, max: 200 }),
      seconds: fc.integer({ min: 0, max: 59 }),
    });

    fc.assert(
      fc.property(
        arrivals,
        ({ date, startMin, lengthMin, lateGraceMin, n, seconds, ...calendar }) => {
          const hours = { start: timeOf(startMin), end: timeOf(startMin + lengthMin) };
          const clockIn = addSeconds(instantAt(calendar, date, hours.start), n * 60 + seconds);
          const { from, to } = daysAround(calendar, clockIn);

          const day = dayOfShift(
            calendar,
            clockIn,
            eachDay(from, to).map((one) => ({ date: one, ...hours })),
          );
          const { lateMin } = punctualityOf({
            ...day,
            clockIn,
            clockOut: null,
            breaks: [],
            lateGraceMin,
          });

          expect([day.date, lateMin]).toEqual([date, n > lateGraceMin ? n : 0]);
        },
      ),
      { seed: hour, numRuns: 300 },
    );
  },
);

test.each([
  ['00:00', '08:00', '07 21:59', '07'],
  ['00:00', '08:00', '07 22:00', '08'],
  ['23:00', '07:00', '09 06:59', '08'],
  ['23:00', '07:00', '09 07:00', '09'],
])('with %s–%s on the 8th, a start on %s belongs to day %s', (start, end, clockIn, day) => {
  const { date } = dayOfShift(ISTANBUL, inMarch(clockIn), [{ date: '2027-03-08', start, end }]);

  expect(date).toBe(`2027-03-${day}`);
});

test.each([
  ['08 09:00', '08 17:00', false],
  ['08 09:00', '08 17:01', true],
  ['08 18:00', '08 22:00', false],
])(
  'with a slot until 13:00, whether a shift from %s has overrun at %s is %s',
  (clockIn, now, overran) => {
    const shift = { clockIn: inMarch(clockIn), slotEnd: inMarch('08 13:00') };

    expect(hasOverrun(shift, inMarch(now))).toBe(overran);
  },
);
