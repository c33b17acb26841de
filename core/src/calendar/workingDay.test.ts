import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dayEnd,
  dayStart,
  findTimeZone,
  instantAt,
  timeZoneNames,
  workingDayAt,
} from './workingDay';

test.each([
  [
    'a skipped time comes an hour later',
    'Europe/Berlin',
    '2027-03-28',
    '02:30',
    '2027-03-28T01:30',
  ],
  [
    'a repeated time counts the first time',
    'Europe/Berlin',
    '2027-10-31',
    '02:30',
    '2027-10-31T00:30',
  ],
  [
    'a skipped midnight comes at one',
    'America/Santiago',
    '2027-09-05',
    '00:00',
    '2027-09-05T04:00',
  ],
])('%s', (_name, timeZone, day, time, utc) => {
  expect(instantAt({ timeZone, dayStartsAt: '00:00' }, day, time)).toBe(`${utc}:00.000Z`);
});

test('a zone is found in any letter case', () => {
  expect(findTimeZone('europe/istanbul')).toBe('Europe/Istanbul');
});

test('every instant lies inside its own working day', () => {
  const calendar = fc.record({
    timeZone: fc.constantFrom(...timeZoneNames()),
    dayStartsAt: fc.constantFrom('00:00', '02:30', '06:00'),
  });
  const date = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2036-01-01'),
    noInvalidDate: true,
  });

  const property = fc.property(calendar, date, (given, when) => {
    const instant = when.toISOString();
    const day = workingDayAt(given, instant);
    expect(dayStart(given, day) <= instant && instant < dayEnd(given, day)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
