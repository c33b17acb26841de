import { expect, test } from 'vitest';
import { translator } from '../text/translate';
import { describeAnswer } from './describeReading';
import { isOutOfRange, splitReading } from './readings';

test.each([
  ['2,5', 2.5, null],
  [' 3.5 ', 3.5, null],
  ['-18', -18, null],
  ['− 18,5 °C', -18.5, null],
  [',5', 0.5, null],
  ['0.250', 0.25, null],
  ['1250', 1250, null],
  ['14°c, door was open', 14, 'door was open'],
  ['4. Kapak kırık', 4, 'Kapak kırık'],
])('“%s” reads as %d', (typed, value, note) => {
  expect(splitReading(typed, '°C')).toEqual({ value, note });
});

test.each([
  ['', 'reading_required'],
  ['tamam', 'reading_not_number'],
  ['3-4', 'reading_not_number'],
  ['12:30', 'reading_not_number'],
  ['1.250', 'reading_ambiguous'],
  ['12,500', 'reading_ambiguous'],
  ['1.250,75', 'reading_ambiguous'],
  ['99999999999', 'reading_too_large'],
])('“%s” is refused as %s', (typed, refusal) => {
  expect(splitReading(typed)).toEqual({ refusal });
});

test.each([
  [0, false],
  [5, false],
  [-0.5, true],
  [5.1, true],
])('against 0 to 5, whether %d is out of range', (value, isOut) => {
  expect(isOutOfRange({ unit: '°C', min: 0, max: 5 }, value)).toBe(isOut);
});

test('a reading is written in its reader’s way', () => {
  const answer = { value: 7.5, note: null, reading: { unit: '°C', max: 4.5 } };
  expect(describeAnswer(translator('tr'), answer)).toBe('7,5 °C (en çok 4,5)');
});
