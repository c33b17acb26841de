import type { Day } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import { wallClockAt, workingDayAt, type Calendar } from '../calendar/workingDay';
import { formatDay, formatDayWithYear } from './format';
import type { Translate } from './translate';

/** An instant by the workspace's clock: "21:04" if it was today, else "7 March 21:04". */
export function formatWhen(t: Translate, calendar: Calendar, instant: Instant, today: Day): string {
  const { date, time } = wallClockAt(calendar, instant);
  if (workingDayAt(calendar, instant) === today) return time;
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return `${isThisYear ? formatDay(t, date) : formatDayWithYear(t, date)} ${time}`;
}
