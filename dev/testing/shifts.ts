import type { Person, openCafe } from './cafe';

type Cafe = Awaited<ReturnType<typeof openCafe>>;

const WHOLE_YEAR = 'from=2027-01-01&to=2027-12-31';

/** A time alone is on Monday 8 March. */
const inFull = (time: string) => (time.length === 5 ? `2027-03-08 ${time}` : time);

/** Moves the clock, and Deniz taps. */
export async function tapAt({ clock, deniz }: Cafe, time: string, kind: string) {
  await clock.moveTo(inFull(time));
  return deniz.post(`/shifts/${kind}`);
}

/** Deniz clocks in and out. */
export async function work(cafe: Cafe, from: string, to: string) {
  await tapAt(cafe, from, 'clock-in');
  return tapAt(cafe, to, 'clock-out');
}

/** Deniz clocks in on Monday at 09:00 and never out, and it is now Tuesday 08:00. */
export async function forgetToEnd(cafe: Cafe) {
  const shift = await tapAt(cafe, '09:00', 'clock-in');
  await cafe.clock.moveTo('2027-03-09 08:00');
  return shift;
}

export const schedule = ({ owner, deniz }: Cafe, start: string, end: string, day = '2027-03-08') =>
  owner.put(`/schedule/${deniz.id}/${day}`, { start, end });

/** Deniz's part of the year's time report. */
export async function reportOf({ owner, deniz }: Cafe) {
  const report = await owner.get(`/reports/time?${WHOLE_YEAR}&memberId=${deniz.id}`);
  return report.people[0];
}

export const latestShift = async (person: Person) => (await person.get('/shifts/latest')).shift;

export async function shiftsOf(person: Person) {
  const { days } = await person.get(`/timesheet?${WHOLE_YEAR}`);
  return days.flatMap((day) => day.shifts);
}
