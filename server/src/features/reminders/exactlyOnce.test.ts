import { addMinutes } from '@tikir/core/calendar/instants';
import { planAlerts } from '@tikir/core/reminders/phonePlan';
import { at, emptyServer, Person, serverUrl } from '@tikir/dev/testing/cafe';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const STEP_MIN = 15;
const STEPS_IN_THREE_DAYS = 288;

// Each but the last two starts on the Friday before its clocks change.
const PLACES = [
  ['Europe/Berlin', '2027-03-26'],
  ['Europe/Berlin', '2027-10-29'],
  ['America/New_York', '2027-03-12'],
  ['America/Santiago', '2027-09-03'],
  ['Pacific/Auckland', '2027-04-02'],
  ['Asia/Kathmandu', '2027-02-26'],
  ['Europe/Istanbul', '2027-01-01'],
];

const situation = fc.record({
  place: fc.constantFrom(...PLACES),
  dayStartsAt: fc.constantFrom('00:00', '02:00', '04:00', '06:00'),
  times: fc.uniqueArray(
    fc.constantFrom('00:00', '00:30', '02:30', '03:30', '05:45', '09:00', '23:45'),
    { minLength: 1, maxLength: 3 },
  ),
  outage: fc.record({ fromStep: fc.nat(200), steps: fc.nat(80) }),
});

/** Finds when each time rings by reading a wall clock every quarter hour, with none of our calendar. */
function watchTheWallClock(timeZone, dayStartsAt, times, instants) {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const read = (instant) => `${clock.format(new Date(instant)).replace(' ', 'T')}:00.000Z`;
  const dayStartMin = Number(dayStartsAt.slice(0, 2)) * 60;
  const seen = new Set(instants.map(read));
  let latest = read(instants[0]);

  return instants.map((instant) => {
    const reading = read(instant);
    const anHourBefore = addMinutes(reading, -60);
    const wasSkipped = !seen.has(anHourBefore) && anHourBefore > read(instants[0]);
    const ringing = reading <= latest ? [] : [reading, ...(wasSkipped ? [anHourBefore] : [])];
    if (reading > latest) latest = reading;
    return {
      instant,
      day: addMinutes(latest, -dayStartMin).slice(0, 10),
      titles: times.filter((time) => ringing.some((one) => one.slice(11, 16) === time)).sort(),
    };
  });
}

async function setUp({ place: [timeZone, friday], dayStartsAt, times }) {
  const start = at(`${friday} 12:00`, timeZone);
  const { clock } = await emptyServer({ now: start });
  const owner = await Person.newOwner(serverUrl(), { timeZone, dayStartsAt });
  for (const time of times) await owner.addTask([owner], { title: time, reminderTime: time });
  const instants = Array.from({ length: STEPS_IN_THREE_DAYS }, (_, step) =>
    addMinutes(start, step * STEP_MIN),
  );
  return {
    owner,
    clock,
    start,
    moments: watchTheWallClock(timeZone, dayStartsAt, times, instants),
  };
}

const rings = (moments) =>
  moments
    .filter(({ titles }) => titles.length > 0)
    .map(({ instant, titles }) => ({ instant, titles }));

/** What an outage swallowed rings when it ends, if that is still the same working day. */
function afterOutage(moments, { fromStep, steps }) {
  const back = moments[fromStep + steps];
  const owed = moments.slice(fromStep, fromStep + steps + 1).filter(({ day }) => day === back.day);
  const titles = owed.flatMap((moment) => moment.titles).sort();
  return [
    ...moments.slice(0, fromStep),
    { ...back, titles },
    ...moments.slice(fromStep + steps + 1),
  ];
}

test('through clock changes, day starts and outages, each reminder is made once, and no other', async () => {
  const property = fc.asyncProperty(situation, async (given) => {
    const { owner, clock, moments } = await setUp(given);
    const running = afterOutage(moments.slice(1), given.outage);

    // At each ring, the step before it and the end, so that an early or repeated one would show.
    const visits = running.filter(
      (moment, step) => moment.titles.length > 0 || (running[step + 1]?.titles.length ?? 1) > 0,
    );
    for (const { instant } of visits) await clock.moveTo(instant);

    const made = (await owner.inbox('reminder')).reverse().map(({ createdAt, instances }) => ({
      instant: `${createdAt.slice(0, 16)}:00.000Z`,
      titles: instances.map(({ title }) => title).sort(),
    }));
    expect(made).toEqual(rings(running));
  });
  await fc.assert(property, { seed: 8, numRuns: 20 });
}, 180_000);

test('a phone plans the very reminders that the server makes', async () => {
  const property = fc.asyncProperty(situation, async (given) => {
    const { owner, start, moments } = await setUp(given);

    const { alerts } = planAlerts([await owner.get('/agenda')], start);

    const planned = alerts
      .filter((alert) => alert.kind === 'reminder' && alert.at <= moments.at(-1).instant)
      .map((alert) => ({
        instant: alert.at,
        titles: alert.instances.map(({ title }) => title).sort(),
      }));
    expect(planned).toEqual(rings(moments));
  });
  await fc.assert(property, { seed: 8, numRuns: 20 });
}, 180_000);
