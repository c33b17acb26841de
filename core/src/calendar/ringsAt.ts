import type { Day } from './days';
import { addMinutes, type Instant } from './instants';
import { dayEnd, dayStart, instantAt, type Calendar, type Time } from './workingDay';

/** An instant, or the working day's last minute if it would fall after that. */
export function withinDay(calendar: Calendar, day: Day, wanted: Instant): Instant {
  const last = addMinutes(dayEnd(calendar, day), -1);
  return wanted > last ? last : wanted;
}

/** When a reminder or summary time rings. A clock change never pushes it out of its working day. */
export function ringsAt(calendar: Calendar, day: Day, time: Time): Instant {
  const wanted = instantAt(calendar, day, time);
  const first = dayStart(calendar, day);
  return wanted < first ? first : withinDay(calendar, day, wanted);
}
