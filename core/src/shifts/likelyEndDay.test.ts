import { expect, test } from 'vitest';
import { likelyEndDay } from './entries';

const ISTANBUL = { timeZone: 'Europe/Istanbul', dayStartsAt: '00:00' };
const [MONDAY, TUESDAY] = ['2027-03-08', '2027-03-09'];

test.each([
  ['a forgotten End is brought back to its day', '07:00', TUESDAY, '15:00', MONDAY],
  ['a night shift ends the next day', '22:00', MONDAY, '06:00', TUESDAY],
  ['a long shift keeps its day', '08:00', TUESDAY, '00:30', TUESDAY],
  ['a slip does not make a shift of 22 hours', '09:00', MONDAY, '07:00', MONDAY],
])('%s', (_, start, date, time, day) => {
  expect(likelyEndDay(ISTANBUL, { date: MONDAY, time: start }, { date, time })).toBe(day);
});
