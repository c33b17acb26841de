import { at, offline, openCafe } from '@tikir/dev/testing/cafe';
import { reportOf, tapAt } from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';

const WHOLE_SHIFT = {
  '09:00': 'clock-in',
  '12:00': 'break/start',
  '12:30': 'break/end',
  '17:00': 'clock-out',
};

/** Deniz works Monday on a phone with no signal. Returns its waiting taps. */
async function workOffline({ clock, deniz }) {
  const taps = [];
  for (const [time, kind] of Object.entries(WHOLE_SHIFT)) {
    await clock.moveTo(`2027-03-08 ${time}`);
    taps.push(await offline(deniz, `/shifts/${kind}`));
  }
  return taps;
}

async function sendAll(taps) {
  for (const one of taps) await one.send().catch(() => {});
}

test('a shift whose taps arrive after the next day’s Start is counted, and that one runs on', async () => {
  const cafe = await openCafe();
  const taps = await workOffline(cafe);
  await tapAt(cafe, '2027-03-09 09:00', 'clock-in');

  for (const one of taps) await one.send();

  expect((await reportOf(cafe)).days).toMatchObject([
    { date: '2027-03-08', workedMin: 450, breakMin: 30, needsReview: false },
    { date: '2027-03-09', lastOut: null },
  ]);
});

test('a late Start with no End needs review, and can’t be confirmed without one', async () => {
  const cafe = await openCafe();
  const [start] = await workOffline(cafe);
  await tapAt(cafe, '2027-03-09 09:00', 'clock-in');

  const { id } = await start.send();

  expect(await cafe.owner.list('/shifts/to-review')).toMatchObject([{ id, endUnknown: true }]);
  await expect(cafe.owner.post(`/shifts/${id}/confirm`)).rejects.toMatchObject({
    code: 'shift_still_open',
  });
});

test('a finish time for the late shift ends that one, and not today’s', async () => {
  const cafe = await openCafe();
  const [start] = await workOffline(cafe);
  await tapAt(cafe, '2027-03-09 09:00', 'clock-in');
  await start.send();

  await cafe.deniz.post('/shifts/clock-out', { finishedAt: at('2027-03-08 17:00') });

  expect((await reportOf(cafe)).days).toMatchObject([
    { lastOut: '17:00', needsReview: true },
    { lastOut: null },
  ]);
});

test('taps that overlap a recorded shift reach the manager with their times, once', async () => {
  const cafe = await openCafe();
  const taps = await workOffline(cafe);
  const times = { clockIn: at('2027-03-08 08:30'), clockOut: at('2027-03-08 16:00') };
  await cafe.owner.post('/shifts', { ...times, memberId: cafe.deniz.id, reason: 'From memory' });

  await sendAll([...taps, ...taps]);

  const told = (await cafe.owner.inbox('hours')).map(({ body }) => body.split('.')[0]);
  expect(told.reverse()).toEqual([
    'Started work on Monday 8 March at 09:00',
    'Began a break on Monday 8 March at 12:00',
    'Ended a break on Monday 8 March at 12:30',
    'Finished work on Monday 8 March at 17:00',
  ]);
});

test('taps that are over a week old reach the manager too', async () => {
  const cafe = await openCafe();
  const taps = await workOffline(cafe);
  await cafe.clock.moveTo('2027-03-16 08:00');

  await sendAll(taps);

  expect(await cafe.owner.inbox('hours')).toHaveLength(4);
});

test('a second Start or End from a stale screen troubles no manager', async () => {
  const { owner, deniz } = await openCafe();
  const kinds = ['clock-in', 'clock-in', 'clock-out', 'clock-out'];

  await sendAll(await Promise.all(kinds.map((kind) => offline(deniz, `/shifts/${kind}`))));

  expect(await owner.inbox('hours')).toEqual([]);
});
