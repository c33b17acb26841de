import moment from 'moment-timezone';
import { addDays, type Day } from './days';
import { MINUTE_MS, toInstant, type Instant } from './instants';

/** A time on a wall clock, `HH:mm`. */
export type Time = string;

/** What decides a workspace's days. A workspace is one. */
export interface Calendar {
  timeZone: string;
  dayStartsAt: Time;
}

/** One moment in a workspace. */
export interface Moment {
  workspace: Calendar;
  now: Instant;
  today: Day;
}

export function timeZoneNames(): string[] {
  return moment.tz.names();
}

/** The zone's proper spelling, or null when there is no such zone. */
export function findTimeZone(name: string): string | null {
  return timeZoneNames().find((known) => known.toLowerCase() === name.toLowerCase()) ?? null;
}

function zoneOf(calendar: Calendar): moment.MomentZone {
  const zone = moment.tz.zone(calendar.timeZone);
  if (!zone) throw new Error(`Unknown time zone: ${calendar.timeZone}`);
  return zone;
}

/** What the workspace's wall clock and wall calendar show at an instant. */
export function wallClockAt(calendar: Calendar, instant: Instant): { date: Day; time: Time } {
  const epochMs = Date.parse(instant);
  const local = toInstant(epochMs - zoneOf(calendar).utcOffset(epochMs) * MINUTE_MS);
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}

/**
 * When the wall clock shows `time` during a working day. A time that a clock change skips comes an
 * hour later, and one that it repeats counts the first time.
 */
export function instantAt(calendar: Calendar, day: Day, time: Time): Instant {
  const date = time < calendar.dayStartsAt ? addDays(day, 1) : day;
  const localMs = Date.parse(`${date}T${time}:00Z`);
  return toInstant(localMs + zoneOf(calendar).parse(localMs) * MINUTE_MS);
}

export function dayStart(calendar: Calendar, day: Day): Instant {
  return instantAt(calendar, day, calendar.dayStartsAt);
}

export function dayEnd(calendar: Calendar, day: Day): Instant {
  return dayStart(calendar, addDays(day, 1));
}

export function workingDayAt(calendar: Calendar, instant: Instant): Day {
  const { date } = wallClockAt(calendar, instant);
  return instant < dayStart(calendar, date) ? addDays(date, -1) : date;
}
