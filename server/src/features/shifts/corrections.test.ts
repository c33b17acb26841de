import { at, openCafe, openRival } from '@tikir/dev/testing/cafe';
import { forgetToEnd, reportOf, schedule, shiftsOf, tapAt, work } from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';

const reason = 'The phone was flat';
const monday = (time) => at(`2027-03-08 ${time}`);
const rest = (start, end) => ({ start: monday(start), end: monday(end) });
const correct = ({ owner }, shift, changes) =>
  owner.patch(`/shifts/${shift.id}`, { reason, ...changes });
const add = ({ owner, deniz }, from, to, more = {}) =>
  owner.post('/shifts', {
    memberId: deniz.id,
    clockIn: monday(from),
    clockOut: monday(to),
    reason,
    ...more,
  });

test('correcting 09:12 to 09:05 takes the late flag away', async () => {
  const cafe = await openCafe();
  await schedule(cafe, '09:00', '17:00');
  const shift = await work(cafe, '09:12', '17:00');

  await correct(cafe, shift, { clockIn: monday('09:05') });

  expect((await reportOf(cafe)).days).toMatchObject([
    { firstIn: '09:05', workedMin: 475, lateMin: 0, corrected: true },
  ]);
});

test('the shift’s person can read who corrected it, why, and the original times', async () => {
  const cafe = await openCafe();
  const shift = await work(cafe, '09:12', '17:00');
  await correct(cafe, shift, { clockIn: monday('09:05') });
  await correct(cafe, shift, { clockIn: monday('09:00'), reason: ' Checked again ' });

  const { corrections } = await cafe.deniz.get(`/shifts/${shift.id}`);

  expect(corrections).toMatchObject([
    { managerName: 'Ayşe Yılmaz', reason, before: { clockIn: shift.clockIn } },
    { reason: 'Checked again', before: { clockIn: monday('09:05') } },
  ]);
});

test('on the night that clocks go back, correcting the end leaves the start alone', async () => {
  const cafe = await openCafe({ timeZone: 'Europe/Berlin', now: '2027-10-31T00:30:00Z' });
  const shift = await cafe.deniz.post('/shifts/clock-in');
  await cafe.clock.moveTo('2027-10-31 09:00');

  const corrected = await correct(cafe, shift, { clockOut: '2027-10-31T06:00:00+01:00' });

  expect(corrected).toMatchObject({ clockIn: shift.clockIn, workedMin: 270 });
});

test('a running shift keeps running when its start is corrected', async () => {
  const cafe = await openCafe();
  const shift = await tapAt(cafe, '09:12', 'clock-in');
  await tapAt(cafe, '12:00', 'break/start');

  const corrected = await correct(cafe, shift, {
    clockIn: monday('09:05'),
    version: shift.version,
  });

  expect(corrected).toMatchObject({ clockIn: monday('09:05'), status: 'onBreak' });
});

test('edited breaks don’t wipe out one that was taken meanwhile', async () => {
  const cafe = await openCafe();
  const shift = await tapAt(cafe, '09:00', 'clock-in');
  await tapAt(cafe, '12:00', 'break/start');

  const saving = correct(cafe, shift, { breaks: [rest('10:00', '10:10')], version: shift.version });

  await expect(saving).rejects.toMatchObject({ code: 'shift_changed' });
});

test('a start that is moved back past midnight moves the shift to that day', async () => {
  const cafe = await openCafe();
  const shift = await work(cafe, '2027-03-09 00:10', '2027-03-09 06:00');

  expect(await correct(cafe, shift, { clockIn: monday('23:50') })).toMatchObject({
    date: '2027-03-08',
  });
});

test.each([
  ['shift_ends_before_start', 'clockOut', { clockOut: monday('08:00') }],
  ['shift_in_future', 'clockOut', { clockOut: monday('18:00') }],
  ['shift_too_long', 'clockOut', { clockIn: at('2027-03-06 09:00') }],
  ['break_outside_shift', 'breaks', { breaks: [rest('08:50', '09:10')] }],
  [
    'break_outside_shift',
    'breaks',
    { breaks: [rest('12:00', '12:30')], clockOut: monday('12:15') },
  ],
  ['break_ends_before_start', 'breaks', { breaks: [rest('12:30', '12:00')] }],
  ['breaks_overlap', 'breaks', { breaks: [rest('12:20', '13:00'), rest('12:00', '12:30')] }],
  ['bad_input', 'reason', { clockIn: monday('08:00'), reason: '  ' }],
])('a correction refused as %s points at %s and changes nothing', async (code, field, changes) => {
  const cafe = await openCafe();
  const shift = await work(cafe, '09:00', '17:00');

  await expect(correct(cafe, shift, changes)).rejects.toMatchObject({
    status: 400,
    code,
    fields: { [field]: expect.any(String) },
  });

  expect(await cafe.owner.get(`/shifts/${shift.id}`)).toMatchObject({ ...shift, corrections: [] });
});

test('an added shift counts, less its breaks', async () => {
  const cafe = await openCafe({ now: '2027-03-08 18:00' });

  await add(cafe, '09:00', '17:00', { breaks: [rest('15:00', '15:15'), rest('12:00', '12:30')] });

  expect(await reportOf(cafe)).toMatchObject({ workedMin: 435, breakMin: 45 });
});

test('a shift can be added from the very minute in which another ended', async () => {
  const cafe = await openCafe();
  await work(cafe, '09:00', '2027-03-08T09:00:40Z');
  await cafe.clock.moveTo('2027-03-08 18:00');

  await add(cafe, '12:00', '13:00');

  expect(await reportOf(cafe)).toMatchObject({ workedMin: 240 });
});

test('a shift can’t be added over a running one', async () => {
  const cafe = await openCafe();
  await forgetToEnd(cafe);

  await expect(add(cafe, '18:00', '19:00')).rejects.toMatchObject({ code: 'shifts_overlap' });
});

test('a correction can’t stretch a shift over the next', async () => {
  const cafe = await openCafe();
  const morning = await work(cafe, '09:00', '12:00');
  await work(cafe, '13:00', '17:00');

  const saving = correct(cafe, morning, { clockOut: monday('13:01') });

  await expect(saving).rejects.toMatchObject({ status: 409, code: 'shifts_overlap' });
});

test('of five overlapping shifts added at once, one is kept', async () => {
  const cafe = await openCafe({ now: '2027-03-08 18:00' });

  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => add(cafe, '09:00', '17:00')),
  );

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
    Array(4).fill('shifts_overlap'),
  );
  expect(await shiftsOf(cafe.deniz)).toHaveLength(1);
});

test('a confirmed finish time counts', async () => {
  const cafe = await openCafe();
  const { id } = await forgetToEnd(cafe);
  await cafe.deniz.post('/shifts/clock-out', { finishedAt: monday('17:00') });

  await cafe.owner.post(`/shifts/${id}/confirm`);

  expect(await reportOf(cafe)).toMatchObject({ workedMin: 480, days: [{ needsReview: false }] });
});

test('a shift with no end can’t be confirmed', async () => {
  const cafe = await openCafe();
  const { id } = await forgetToEnd(cafe);

  await expect(cafe.owner.post(`/shifts/${id}/confirm`)).rejects.toMatchObject({
    code: 'shift_still_open',
  });
});

test('a deactivated person’s forgotten shift waits for review until it is given an end', async () => {
  const cafe = await openCafe();
  const shift = await forgetToEnd(cafe);
  await cafe.owner.patch(`/members/${cafe.deniz.id}`, { active: false });
  expect(await cafe.owner.list('/shifts/to-review')).toMatchObject([{ displayName: 'Deniz' }]);

  await correct(cafe, shift, { clockOut: monday('17:00') });

  expect(await cafe.owner.list('/shifts/to-review')).toEqual([]);
});

test.each([
  ['its own person', 403, (cafe) => cafe.deniz],
  ['another business’s manager', 404, () => openRival()],
])('a shift can’t be corrected, confirmed or added by %s', async (_who, status, find) => {
  const cafe = await openCafe();
  const shift = await work(cafe, '09:12', '17:00');
  const asThem = { ...cafe, owner: await find(cafe) };

  const results = await Promise.allSettled([
    correct(asThem, shift, { clockIn: monday('09:00') }),
    asThem.owner.post(`/shifts/${shift.id}/confirm`),
    add(asThem, '07:00', '08:00'),
  ]);

  expect(results.map((result) => result.reason?.status)).toEqual([status, status, status]);
});

test.each([
  ['a colleague', (cafe) => cafe.ece],
  ['another business’s manager', () => openRival()],
])('a shift is hidden from %s', async (_who, find) => {
  const cafe = await openCafe();
  const shift = await work(cafe, '09:00', '17:00');

  await expect((await find(cafe)).get(`/shifts/${shift.id}`)).rejects.toMatchObject({
    status: 404,
  });
});

test.each([{}, { clockIn: at('2027-03-08 09:30') }])(
  'correcting a forgotten shift by %j asks for its end',
  async (changes) => {
    const cafe = await openCafe();
    const { id } = await forgetToEnd(cafe);

    const saving = cafe.owner.patch(`/shifts/${id}`, { ...changes, reason: 'Forgot' });

    await expect(saving).rejects.toMatchObject({
      fields: { clockOut: 'Enter when this shift ended.' },
    });
  },
);
