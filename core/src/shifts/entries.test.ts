import { expect, test } from 'vitest';
import { correctionEntrySchema, entryOf, finishEntrySchema, newShiftEntrySchema } from './entries';

const berlin = { timeZone: 'Europe/Berlin', dayStartsAt: '00:00' };
const lateBar = { timeZone: 'Europe/Istanbul', dayStartsAt: '04:00' };
const reason = 'Forgot';
const correct = (shift, edits) =>
  correctionEntrySchema(shift).parse({ ...entryOf(shift), reason, ...edits });

test.each(['2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z'])(
  'a start at %s, when Berlin’s clocks show 02:30 twice, is not sent with a corrected end',
  (clockIn) => {
    const shift = { ...berlin, clockIn, clockOut: null, breaks: [], version: 1 };

    const changes = correct(shift, { clockOut: { date: '2027-10-31', time: '06:00' } });

    expect(changes).toEqual({ clockOut: '2027-10-31T05:00:00.000Z', reason, version: 1 });
  },
);

test('a break across the clock change keeps its instants when another is added', () => {
  const across = { start: '2027-10-31T00:50:00.000Z', end: '2027-10-31T01:10:00.000Z' };
  const shift = {
    ...berlin,
    clockIn: '2027-10-30T20:00:00.000Z',
    clockOut: null,
    breaks: [across],
  };

  const { breaks } = correct(shift, {
    breaks: [...entryOf(shift).breaks, { start: '04:00', end: '04:15' }],
  });

  expect(breaks).toEqual([
    across,
    { start: '2027-10-31T03:00:00.000Z', end: '2027-10-31T03:15:00.000Z' },
  ]);
});

test('breaks move with a shift that is moved to another day', () => {
  const lunch = { start: '2027-03-08T11:00:00.000Z', end: '2027-03-08T11:30:00.000Z' };
  const shift = { ...berlin, clockIn: '2027-03-08T08:00:00.000Z', clockOut: null, breaks: [lunch] };

  const { breaks } = correct(shift, { clockIn: { date: '2027-03-07', time: '09:00' } });

  expect(breaks).toEqual([{ start: '2027-03-07T11:00:00.000Z', end: '2027-03-07T11:30:00.000Z' }]);
});

test('entered days are the wall calendar’s, whenever the working day starts', () => {
  const shift = newShiftEntrySchema(lateBar).parse({
    memberId: 'deniz',
    clockIn: { date: '2027-03-05', time: '20:00' },
    clockOut: { date: '2027-03-06', time: '03:00' },
    breaks: [{ start: '23:50', end: '00:10' }],
    reason,
  });

  expect(shift).toMatchObject({
    clockOut: '2027-03-06T00:00:00.000Z',
    breaks: [{ start: '2027-03-05T20:50:00.000Z', end: '2027-03-05T21:10:00.000Z' }],
  });
});

test.each([
  ['23:30', '2027-03-08T20:30:00.000Z'],
  ['02:00', '2027-03-08T23:00:00.000Z'],
])('after a start at 18:00, a finish time of %s is %s', (finishTime, finishedAt) => {
  const schema = finishEntrySchema(lateBar, '2027-03-08T15:00:00.000Z');

  expect(schema.parse({ finishTime })).toEqual({ finishTime, finishedAt });
});
