import { expect, test } from 'vitest';
import { formatWhen } from './formatWhen';
import { translator } from './translate';

const ISTANBUL = { timeZone: 'Europe/Istanbul', dayStartsAt: '00:00' };

test.each([
  ['2027-03-07T21:04:00.000Z', '00:04'],
  ['2027-03-07T18:04:00.000Z', '7 March 21:04'],
  ['2026-03-08T18:04:00.000Z', '8 March 2026 21:04'],
])('on 8 March 2027, %s reads as %s', (instant, words) => {
  expect(formatWhen(translator('en'), ISTANBUL, instant, '2027-03-08')).toBe(words);
});
