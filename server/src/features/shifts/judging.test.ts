import { at, openCafe } from '@tikir/dev/testing/cafe';
import { latestShift, reportOf, schedule, tapAt, work } from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';

const daysOf = async (cafe) => (await reportOf(cafe)).days;

test.each([
  ['00:00', '08:00', '2027-03-07 23:55', '2027-03-08 08:00', 0],
  ['23:30', '07:30', '2027-03-09 00:05', '2027-03-09 07:30', 35],
  ['23:00', '07:00', '2027-03-09 00:20', '2027-03-09 07:00', 80],
])(
  'with %s–%s every night, %s to %s is the 8th’s shift, %i minutes late',
  async (start, end, from, to, lateMin) => {
    const cafe = await openCafe({ now: '2027-03-07 12:00' });
    for (const day of ['07', '08', '09']) await schedule(cafe, start, end, `2027-03-${day}`);

    await work(cafe, from, to);

    expect(await daysOf(cafe)).toMatchObject([{ date: '2027-03-08', lateMin, earlyMin: 0 }]);
  },
);

test.each([
  ['03:00', { workedMin: 600, needsReview: false }],
  ['03:01', { workedMin: 0, needsReview: true }],
  ['08:00', { workedMin: 0, needsReview: true }],
])('a shift due to end at 23:00 and ended at %s gives %j', async (time, day) => {
  const cafe = await openCafe();
  await schedule(cafe, '17:00', '23:00');

  await work(cafe, '17:00', `2027-03-09 ${time}`);

  expect(await daysOf(cafe)).toMatchObject([day]);
});

test('stray shifts outside the slot hide neither a late start nor an early finish', async () => {
  const cafe = await openCafe();
  await schedule(cafe, '17:00', '23:00');

  await work(cafe, '10:00', '10:00');
  await work(cafe, '17:40', '22:00');
  await work(cafe, '23:30', '23:31');

  expect(await daysOf(cafe)).toMatchObject([{ lateMin: 40, earlyMin: 60 }]);
});

test.each([
  { lateGraceMin: 30 },
  { lateGraceMin: 0 },
  { dayStartsAt: '06:00' },
  { timeZone: 'Asia/Tokyo' },
])('the setting %j rewrites no time or flag', async (setting) => {
  const cafe = await openCafe({ now: '2027-03-08 04:00' });
  await schedule(cafe, '05:00', '13:00');
  await work(cafe, '05:12', '12:57');
  await cafe.clock.moveTo('2027-03-09 12:00');
  const before = await reportOf(cafe);

  await cafe.owner.patch(`/workspaces/${cafe.workspace.id}`, setting);

  expect(await reportOf(cafe)).toEqual(before);
});

test('a shift that is corrected later is still judged by the grace of its day', async () => {
  const cafe = await openCafe();
  await schedule(cafe, '09:00', '17:00');
  const { id } = await work(cafe, '09:12', '17:00');
  await cafe.owner.patch(`/workspaces/${cafe.workspace.id}`, { lateGraceMin: 30 });

  await cafe.owner.patch(`/shifts/${id}`, { clockIn: at('2027-03-08 09:10'), reason: 'Queue' });

  expect(await daysOf(cafe)).toMatchObject([{ lateMin: 10 }]);
});

test('a slot entered afterwards takes the shift that it holds', async () => {
  const cafe = await openCafe();
  await work(cafe, '2027-03-09 00:20', '2027-03-09 07:00');

  await schedule(cafe, '23:00', '07:00');

  expect(await daysOf(cafe)).toMatchObject([{ date: '2027-03-08', lateMin: 80 }]);
});

test.each([
  ['cleared', ({ owner, deniz }) => owner.delete(`/schedule/${deniz.id}/2027-03-08`)],
  [
    'made everyone’s day off',
    ({ owner }) => owner.post('/schedule/day-off', { date: '2027-03-08' }),
  ],
])('a slot that is %s lets go of its shift', async (_how, edit) => {
  const cafe = await openCafe();
  await schedule(cafe, '23:00', '07:00');
  await work(cafe, '2027-03-09 00:20', '2027-03-09 07:00');

  await edit(cafe);

  expect(await daysOf(cafe)).toMatchObject([{ date: '2027-03-09', lateMin: 0 }]);
});

test('a copied week judges the shifts already worked in it', async () => {
  const cafe = await openCafe();
  await schedule(cafe, '09:00', '17:00', '2027-03-01');
  await work(cafe, '09:12', '17:00');

  await cafe.owner.post('/schedule/copy-last-week', { week: '2027-03-08' });

  expect(await daysOf(cafe)).toMatchObject([{ lateMin: 12 }]);
});

test('a slot saved at the moment of the start still judges it', async () => {
  const cafe = await openCafe({ now: '2027-03-08 09:12' });

  await Promise.all([schedule(cafe, '09:00', '17:00'), cafe.deniz.post('/shifts/clock-in')]);

  expect(await daysOf(cafe)).toMatchObject([{ lateMin: 12 }]);
});

test.each([
  [
    'deactivating its person',
    ({ owner, deniz }) => owner.patch(`/members/${deniz.id}`, { active: false }),
  ],
  [
    'turning to Clients',
    ({ owner, workspace }) => owner.patch(`/workspaces/${workspace.id}`, { forClients: true }),
  ],
])('%s ends a shift and sends it to review', async (_what, change) => {
  const cafe = await openCafe();
  await tapAt(cafe, '13:00', 'clock-in');
  await cafe.clock.moveTo('2027-03-08 14:00');

  await change(cafe);

  expect(await daysOf(cafe)).toMatchObject([{ lastOut: '14:00', workedMin: 0, needsReview: true }]);
});

test('deactivating one person leaves a colleague’s clock running', async () => {
  const { owner, deniz, ece } = await openCafe();
  await ece.post('/shifts/clock-in');

  await owner.patch(`/members/${deniz.id}`, { active: false });

  expect(await latestShift(ece)).toMatchObject({ status: 'working' });
});

test('no clock starts in a Clients workspace', async () => {
  const { deniz } = await openCafe({ forClients: true });

  await expect(deniz.post('/shifts/clock-in')).rejects.toMatchObject({ code: 'no_time_clock' });
});
