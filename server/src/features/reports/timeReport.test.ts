import { openCafe, openRival } from '@tikir/dev/testing/cafe';
import { reportOf, schedule, tapAt, work } from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';

const MARCH = 'from=2027-03-01&to=2027-03-31';

test.each([
  ['08:40', 0],
  ['09:05', 0],
  ['2027-03-08T06:05:50Z', 0],
  ['09:06', 6],
  ['09:12', 12],
])(
  'with a 09:00 slot and 5 minutes’ grace, starting at %s is %i minutes late',
  async (time, lateMin) => {
    const cafe = await openCafe();
    await schedule(cafe, '09:00', '17:00');

    await tapAt(cafe, time, 'clock-in');

    expect((await reportOf(cafe)).days).toMatchObject([{ lateMin, earlyMin: 0, lastOut: null }]);
  },
);

test.each([
  ['16:54', 6],
  ['16:55', 0],
  ['18:00', 0],
])('with a slot until 17:00, ending at %s is %i minutes early', async (time, earlyMin) => {
  const cafe = await openCafe();
  await schedule(cafe, '09:00', '17:00');

  await work(cafe, '09:00', time);

  expect((await reportOf(cafe)).days).toMatchObject([{ earlyMin, lastOut: time }]);
});

test('a day with no slot has no flags', async () => {
  const cafe = await openCafe();

  await work(cafe, '11:00', '12:00');

  expect((await reportOf(cafe)).days).toMatchObject([{ workedMin: 60, lateMin: 0, earlyMin: 0 }]);
});

test('of several shifts in a day, the first can be late and the last early', async () => {
  const cafe = await openCafe();
  await schedule(cafe, '09:00', '17:00');

  await work(cafe, '09:10', '12:00');
  await work(cafe, '13:00', '16:30');

  expect((await reportOf(cafe)).days).toMatchObject([
    { firstIn: '09:10', lastOut: '16:30', workedMin: 380, lateMin: 10, earlyMin: 30 },
  ]);
});

test.each(['00:00', '04:00'])(
  'a night shift belongs to the day on which it began, when days start at %s',
  async (dayStartsAt) => {
    const cafe = await openCafe({ dayStartsAt });
    await schedule(cafe, '22:00', '06:00');

    await work(cafe, '22:00', '2027-03-09 05:30');

    expect((await reportOf(cafe)).days).toMatchObject([
      { date: '2027-03-08', workedMin: 450, lateMin: 0, earlyMin: 30 },
    ]);
  },
);

test('when days start at 04:00, a start at 00:20 is late for the evening before', async () => {
  const cafe = await openCafe({ dayStartsAt: '04:00' });
  await schedule(cafe, '23:30', '03:00');

  await tapAt(cafe, '2027-03-09 00:20', 'clock-in');

  expect((await reportOf(cafe)).days).toMatchObject([{ date: '2027-03-08', lateMin: 50 }]);
});

test('a day lists each shift’s own times', async () => {
  const cafe = await openCafe();
  await work(cafe, '09:00', '11:00');
  await tapAt(cafe, '14:00', 'clock-in');

  expect(await reportOf(cafe)).toMatchObject({
    running: true,
    days: [
      {
        times: [
          { in: '09:00', out: '11:00' },
          { in: '14:00', out: null },
        ],
      },
    ],
  });
});

test('approved leave counts in calendar days by type, within the range', async () => {
  const { owner, deniz } = await openCafe();
  await owner.post('/leave', {
    memberId: deniz.id,
    type: 'annual',
    from: '2027-02-25',
    to: '2027-03-07',
  });
  await owner.post('/leave', {
    memberId: deniz.id,
    type: 'sick',
    from: '2027-03-31',
    to: '2027-04-02',
  });
  await deniz.post('/leave', { type: 'personal', from: '2027-03-20', to: '2027-03-20' });

  const { people } = await owner.get(`/reports/time?${MARCH}`);

  expect(people[0].leaveDays).toEqual({ annual: 7, sick: 1, personal: 0 });
});

test('a scheduled day is an absence once its hours have passed with no shift and no leave', async () => {
  const cafe = await openCafe({ now: '2027-03-05 08:00' });
  for (const day of ['05', '06', '07', '08', '09'])
    await schedule(cafe, '09:00', '17:00', `2027-03-${day}`);
  await work(cafe, '2027-03-05 09:00', '2027-03-05 17:00');
  await cafe.owner.post('/leave', {
    memberId: cafe.deniz.id,
    type: 'sick',
    from: '2027-03-06',
    to: '2027-03-06',
  });

  await cafe.clock.moveTo('2027-03-08 16:59');

  expect(await reportOf(cafe)).toMatchObject({ absentDays: 1, absences: [{ date: '2027-03-07' }] });
});

test('hours worked as the second half of a double shift are no absence', async () => {
  const cafe = await openCafe();
  await schedule(cafe, '16:00', '00:00');
  await schedule(cafe, '00:00', '06:00', '2027-03-09');

  await work(cafe, '16:00', '2027-03-09 06:00');

  expect(await reportOf(cafe)).toMatchObject({ absentDays: 0 });
});

test('the days on which someone was deactivated are no absence', async () => {
  const cafe = await openCafe();
  for (const day of ['07', '08', '09']) await schedule(cafe, '09:00', '17:00', `2027-03-${day}`);
  await cafe.owner.patch(`/members/${cafe.deniz.id}`, { active: false });
  await cafe.clock.moveTo('2027-03-09 08:00');
  await cafe.owner.patch(`/members/${cafe.deniz.id}`, { active: true });

  await cafe.clock.moveTo('2027-03-10 08:00');

  expect((await reportOf(cafe)).absences).toMatchObject([
    { date: '2027-03-07' },
    { date: '2027-03-09' },
  ]);
});

test('totals hold only the days in the range', async () => {
  const cafe = await openCafe();
  for (const day of ['08', '09', '10', '11'])
    await work(cafe, `2027-03-${day} 09:00`, `2027-03-${day} 10:00`);

  const { people } = await cafe.owner.get('/reports/time?from=2027-03-09&to=2027-03-10');

  expect(people).toMatchObject([
    {
      displayName: 'Deniz',
      workedMin: 120,
      days: [{ date: '2027-03-09' }, { date: '2027-03-10' }],
    },
    { displayName: 'Ece', workedMin: 0, days: [] },
  ]);
});

test('a deactivated person is listed only where they worked', async () => {
  const cafe = await openCafe();
  await work(cafe, '09:00', '10:00');
  for (const { id } of [cafe.deniz, cafe.ece])
    await cafe.owner.patch(`/members/${id}`, { active: false });

  const { people } = await cafe.owner.get(`/reports/time?${MARCH}`);

  expect(people).toMatchObject([{ displayName: 'Deniz', workedMin: 60, active: false }]);
});

test('a person’s own timesheet has the report’s figures', async () => {
  const cafe = await openCafe();
  await schedule(cafe, '09:00', '17:00');
  const shift = await work(cafe, '09:12', '16:00');

  const timesheet = await cafe.deniz.get(`/timesheet?${MARCH}`);

  const [day] = (await reportOf(cafe)).days;
  expect(timesheet).toMatchObject({
    workedMin: 408,
    breakMin: 0,
    days: [{ ...day, shifts: [shift] }],
  });
});

test.each(['/reports/time', '/timesheet'])(
  'an employee can’t read a colleague’s %s',
  async (path) => {
    const { deniz, ece } = await openCafe();

    const asking = ece.get(`${path}?${MARCH}&memberId=${deniz.id}`);

    await expect(asking).rejects.toMatchObject({ status: 403 });
  },
);

test('another business’s manager gets none of a person’s hours', async () => {
  const cafe = await openCafe();
  await work(cafe, '09:00', '10:00');
  const rival = await openRival();
  const query = `${MARCH}&memberId=${cafe.deniz.id}`;

  expect(await rival.get(`/reports/time?${query}`)).toEqual({ people: [] });
  expect(await rival.get(`/timesheet?${query}`)).toMatchObject({ days: [] });
});

test('a range of over 366 days is refused', async () => {
  const { owner } = await openCafe();

  const asking = owner.get('/reports/time?from=2026-01-01&to=2027-03-08');

  await expect(asking).rejects.toMatchObject({ fields: { to: 'Choose at most 366 days.' } });
});
