import { expect, test } from 'vitest';
import { formatDays } from './formatDays';
import { translator } from './translate';

test.each([
  ['2027-03-08', '2027-03-08', '8 March'],
  ['2027-03-08', '2027-03-10', '8–10 March'],
  ['2027-03-29', '2027-04-04', '29 March – 4 April'],
  ['2028-03-08', '2028-03-10', '8–10 March 2028'],
  ['2026-12-28', '2027-01-03', '28 December 2026 – 3 January 2027'],
])('in 2027, %s to %s reads "%s"', (from, to, words) => {
  expect(formatDays(translator('en'), { from, to }, '2027-03-01')).toBe(words);
});

test('with no today to go by, the year is named', () => {
  const week = { from: '2027-02-08', to: '2027-02-14' };

  expect(formatDays(translator('tr'), week)).toBe('8–14 Şubat 2027');
});
