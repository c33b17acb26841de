import { at, offline, openCafe } from '@tikir/dev/testing/cafe';
import {
  forgetToEnd,
  latestShift,
  reportOf,
  shiftsOf,
  tapAt,
  work,
} from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';

test.each([
  [['clock-in'], 'working'],
  [['clock-in', 'break/start'], 'onBreak'],
  [['clock-in', 'break/start', 'break/end'], 'working'],
  [['clock-in', 'clock-out'], 'closed'],
  [['clock-in', 'clock-out', 'clock-in'], 'working'],
])('after %j the latest shift is %s', async (taps, status) => {
  const { deniz } = await openCafe();

  for (const kind of taps) await deniz.post(`/shifts/${kind}`);

  expect(await latestShift(deniz)).toMatchObject({ status, memberId: deniz.id });
});

test.each([
  [[], 'break/start', 'not_clocked_in'],
  [[], 'clock-out', 'not_clocked_in'],
  [['clock-in'], 'clock-in', 'already_clocked_in'],
  [['clock-in'], 'break/end', 'not_on_break'],
  [['clock-in', 'break/start'], 'break/start', 'already_on_break'],
  [['clock-in', 'clock-out'], 'clock-out', 'not_clocked_in'],
])('after %j, %s is refused as %s and changes nothing', async (taps, refused, code) => {
  const { deniz } = await openCafe();
  for (const kind of taps) await deniz.post(`/shifts/${kind}`);
  const before = await latestShift(deniz);

  await expect(deniz.post(`/shifts/${refused}`)).rejects.toMatchObject({ status: 409, code });

  expect(await latestShift(deniz)).toEqual(before);
});

test('a break of ten minutes is left out of the time worked', async () => {
  const cafe = await openCafe();
  await tapAt(cafe, '09:00', 'clock-in');
  await tapAt(cafe, '12:00', 'break/start');
  await tapAt(cafe, '12:10', 'break/end');

  const shift = await tapAt(cafe, '17:00', 'clock-out');

  expect(shift).toMatchObject({ workedMin: 470, breakMin: 10 });
});

test('ending during a break ends the break too', async () => {
  const cafe = await openCafe();
  await tapAt(cafe, '09:00', 'clock-in');
  await tapAt(cafe, '16:30', 'break/start');

  const shift = await tapAt(cafe, '17:00', 'clock-out');

  expect(shift).toMatchObject({ breaks: [{ end: shift.clockOut }], workedMin: 450, breakMin: 30 });
});

test.each([0, 1])('ten clock-ins at once, after %i shifts, open just one', async (earlier) => {
  const cafe = await openCafe();
  if (earlier) await work(cafe, '08:00', '09:00');

  const results = await Promise.allSettled(
    Array.from({ length: 10 }, () => cafe.deniz.post('/shifts/clock-in')),
  );

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
    Array(9).fill('already_clocked_in'),
  );
  expect(await shiftsOf(cafe.deniz)).toHaveLength(earlier + 1);
});

test('two devices starting a break at once start just one', async () => {
  const { deniz } = await openCafe();
  await deniz.post('/shifts/clock-in');

  await Promise.allSettled([deniz.post('/shifts/break/start'), deniz.post('/shifts/break/start')]);

  expect(await latestShift(deniz)).toMatchObject({ breaks: [{ end: null }], version: 2 });
});

test('a repeated clock-in is answered like the first, even after the shift has ended', async () => {
  const cafe = await openCafe();
  const tap = await offline(cafe.deniz, '/shifts/clock-in');
  const first = await tap.send();
  await tapAt(cafe, '12:00', 'clock-out');

  expect(await tap.send()).toEqual(first);
  expect(await shiftsOf(cafe.deniz)).toHaveLength(1);
});

test('a clock-in that arrives the next morning keeps its own time and day', async () => {
  const cafe = await openCafe({ now: '2027-03-08 23:50' });
  const tap = await offline(cafe.deniz, '/shifts/clock-in');
  await cafe.clock.moveTo('2027-03-09 08:00');

  const shift = await tap.send();

  expect(shift.sentLater).toBe(true);
  expect((await reportOf(cafe)).days).toMatchObject([{ date: '2027-03-08', firstIn: '23:50' }]);
});

test('setting the phone’s clock back doesn’t make a start earlier', async () => {
  const cafe = await openCafe({ now: '2027-03-08 09:30' });
  const claimed = at('2027-03-08 09:00');

  await cafe.deniz.post('/shifts/clock-in', { deviceTime: claimed, sentAt: claimed });

  expect((await reportOf(cafe)).days).toMatchObject([{ firstIn: '09:30' }]);
});

test('a Start from within a shift that is on record is refused', async () => {
  const cafe = await openCafe();
  await tapAt(cafe, '09:00', 'clock-in');
  const tap = await offline(cafe.deniz, '/shifts/clock-in');
  await tapAt(cafe, '10:00', 'clock-out');

  await expect(tap.send()).rejects.toMatchObject({ code: 'tap_out_of_order' });
});

test('a tap that takes over a week to arrive is refused', async () => {
  const { deniz, clock } = await openCafe();
  const tap = await offline(deniz, '/shifts/clock-in');
  await clock.moveTo('2027-03-15 08:05');

  await expect(tap.send()).rejects.toMatchObject({ code: 'tap_too_old' });
});

test.each([
  ['00:59', false],
  ['01:00', true],
])('at %s, whether a shift open since 09:00 needs review is %s', async (time, needsReview) => {
  const cafe = await openCafe();
  await tapAt(cafe, '2027-03-08T06:00:40Z', 'clock-in');

  await cafe.clock.moveTo(`2027-03-09 ${time}`);

  expect(await latestShift(cafe.deniz)).toMatchObject({ status: 'working', needsReview });
  expect((await reportOf(cafe)).days).toMatchObject([{ needsReview }]);
});

test.each([
  ['with a finish time', { finishedAt: at('2027-03-08 17:00') }, '17:00'],
  ['with a plain End', {}, '08:00'],
])('a forgotten shift that is ended %s stays out of the totals', async (_how, body, lastOut) => {
  const cafe = await openCafe();
  await forgetToEnd(cafe);

  await cafe.deniz.post('/shifts/clock-out', body);

  expect(await reportOf(cafe)).toMatchObject({
    workedMin: 0,
    days: [{ lastOut, needsReview: true }],
  });
});

test.each([
  ['2027-03-08 08:59', 'finish_too_early'],
  ['2027-03-09 08:30', 'shift_in_future'],
])('a finish time of %s is refused as %s', async (time, code) => {
  const cafe = await openCafe();
  await forgetToEnd(cafe);

  const ending = cafe.deniz.post('/shifts/clock-out', { finishedAt: at(time) });

  await expect(ending).rejects.toMatchObject({ code });
});

test('an End that was tapped in time but arrives the next day needs no review', async () => {
  const cafe = await openCafe();
  await tapAt(cafe, '09:00', 'clock-in');
  await cafe.clock.moveTo('2027-03-08 17:00');
  const end = await offline(cafe.deniz, '/shifts/clock-out');
  await cafe.clock.moveTo('2027-03-09 08:00');

  await end.send();

  expect(await reportOf(cafe)).toMatchObject({ workedMin: 480, days: [{ needsReview: false }] });
});
