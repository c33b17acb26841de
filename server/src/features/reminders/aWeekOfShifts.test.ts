import { settingsForClosing } from '@tikir/core/calendar/closingTime';
import { instantAt } from '@tikir/core/calendar/workingDay';
import { openCafe } from '@tikir/dev/testing/cafe';
import { beforeAll, expect, test } from 'vitest';

const SHIFTS = {
  morning: { start: '07:00', end: '15:00', times: ['07:30', '12:00'] },
  evening: { start: '15:30', end: '01:00', times: ['18:00', '00:30'] },
};
const TIMES = Object.values(SHIFTS).flatMap(({ times }) => times);
const CALENDAR = { timeZone: 'Europe/Istanbul', ...settingsForClosing('01:00') };

// The day off rotates. Mert covers Wednesday morning with no hours on the schedule, Ece leaves on
// Thursday, Can starts on Friday, and on Sunday evening nobody comes.
const ROTA = {
  '2027-03-08': { morning: 'deniz', evening: 'ece', off: 'mert' },
  '2027-03-09': { morning: 'mert', evening: 'deniz', off: 'ece' },
  '2027-03-10': { morning: 'mert', evening: 'ece', off: 'deniz', unscheduled: 'mert' },
  '2027-03-11': { morning: 'deniz', evening: 'mert', leaves: 'ece' },
  '2027-03-12': { morning: 'can', evening: 'deniz', off: 'mert', starts: 'can' },
  '2027-03-13': { morning: 'mert', evening: 'can', off: 'deniz' },
  '2027-03-14': { morning: 'deniz', off: 'can' },
};
const WORKED = Object.entries(ROTA).flatMap(([day, rota]) =>
  Object.entries(SHIFTS).flatMap(([shift, { times }]) =>
    rota[shift] ? times.map((time) => `${day} ${time} ${rota[shift]}`) : [],
  ),
);

async function liveDay({ owner, clock, staff }, day, rota) {
  const moveTo = (time) => clock.moveTo(instantAt(CALENDAR, day, time));
  await moveTo('06:00');
  if (rota.starts)
    staff[rota.starts] = await owner.addStaff({ displayName: 'Can', username: 'can' });
  if (rota.leaves) await owner.patch(`/members/${staff[rota.leaves].id}`, { active: false });
  if (rota.off) await owner.put(`/schedule/${staff[rota.off].id}/${day}`, { dayOff: true });

  for (const [shift, { start, end, times }] of Object.entries(SHIFTS)) {
    const person = staff[rota[shift]];
    if (person && rota.unscheduled !== rota[shift])
      await owner.put(`/schedule/${person.id}/${day}`, { start, end });
    await moveTo(start);
    await person?.post('/shifts/clock-in');
    for (const time of [...times, end]) await moveTo(time);
    await person?.post('/shifts/clock-out');
  }
}

/** Lives the week once. The tasks are made on its first day, never edited, and never ticked. */
async function liveWeek() {
  const { owner, clock, deniz, ece } = await openCafe({ ...CALENDAR, now: '2027-03-08 05:00' });
  const staff = {
    deniz,
    ece,
    mert: await owner.addStaff({ displayName: 'Mert', username: 'mert' }),
  };
  for (const time of TIMES)
    await owner.addTask([], { title: time, audience: 'onShift', reminderTime: time });
  for (const [day, rota] of Object.entries(ROTA)) await liveDay({ owner, clock, staff }, day, rota);
  await clock.moveTo('2027-03-15 06:00');
  return { owner, nameOf: (id) => Object.keys(staff).find((name) => staff[name].id === id) };
}

let week;
beforeAll(async () => {
  week = await liveWeek();
});

test('each task rings for whoever is on shift, and for nobody else', async () => {
  const logs = await Promise.all(
    Object.keys(ROTA).map(async (day) => {
      const sent = (await week.owner.list(`/reminders/log?date=${day}`)).filter(
        ({ kind, silence }) => kind === 'reminder' && !silence,
      );
      return sent.map(({ titles, memberId }) => `${day} ${titles} ${week.nameOf(memberId)}`);
    }),
  );

  expect(logs.flat().sort()).toEqual(WORKED.toSorted());
});

test('each task is missed by whoever was on shift, and by nobody else', async () => {
  const missed = await week.owner.list('/instances?from=2027-03-08&to=2027-03-14&state=missed');

  expect(
    missed
      .map(({ dueDate, title, memberId }) => `${dueDate} ${title} ${week.nameOf(memberId)}`)
      .sort(),
  ).toEqual(WORKED.toSorted());
});

test('the tasks that rang for nobody are named to the manager', async () => {
  const summaries = await week.owner.inbox('summary');

  expect(summaries.flatMap(({ body }) => body.match(/.*Nobody is on shift.*/g) ?? [])).toEqual([
    '• 18:00 (Nobody is on shift at 18:00)',
    '• 00:30 (Nobody is on shift at 00:30)',
  ]);
});
