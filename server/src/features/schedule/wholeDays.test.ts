import { cafeWithTask, openCafe } from '@tikir/dev/testing/cafe';
import { schedule } from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';

async function mondaysOf(owner, week) {
  const { people } = await owner.get(`/schedule?week=${week}`);
  return Object.fromEntries(people.map(({ displayName, cells }) => [displayName, cells[0]]));
}

const copyInto = (owner, week) => owner.post('/schedule/copy-last-week', { week });

async function mondayOnLeave() {
  const cafe = await openCafe();
  await schedule(cafe, '09:00', '17:00');
  await cafe.owner.post('/leave', {
    memberId: cafe.deniz.id,
    type: 'annual',
    from: '2027-03-15',
    to: '2027-03-17',
  });
  return cafe;
}

test('a day off for everyone replaces their hours, and excuses that day’s tasks', async () => {
  const cafe = await cafeWithTask();
  await schedule(cafe, '09:00', '17:00');
  await cafe.clock.moveTo('2027-03-09 08:00');

  const reply = await cafe.owner.post('/schedule/day-off', { date: '2027-03-08' });

  expect(reply).toEqual({ filled: 3 });
  expect(await mondaysOf(cafe.owner, '2027-03-08')).toMatchObject({
    Deniz: { kind: 'dayOff' },
    Ece: { kind: 'dayOff' },
  });
  expect(await cafe.ece.dueBetween('2027-03-08', '2027-03-08')).toMatchObject([
    { state: 'excused' },
  ]);
});

test('hours that were copied under leave show again when it is taken back', async () => {
  const { owner } = await mondayOnLeave();
  await copyInto(owner, '2027-03-15');
  const [{ id }] = await owner.list('/leave');

  await owner.post(`/leave/${id}/take-back`, { reason: 'The trip is off' });

  expect(await mondaysOf(owner, '2027-03-15')).toMatchObject({ Deniz: { start: '09:00' } });
});

test('the week after unplanned leave gets the hours from before it', async () => {
  const { owner } = await mondayOnLeave();

  await copyInto(owner, '2027-03-22');

  expect(await mondaysOf(owner, '2027-03-22')).toMatchObject({ Deniz: { start: '09:00' } });
});
