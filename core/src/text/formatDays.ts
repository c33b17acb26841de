import { monthDayOf, startOfMonth, type Day, type DayRange } from '../calendar/days';
import { formatDay, formatDayWithYear } from './format';
import type { Translate } from './translate';

/** "8–10 March 2027" or "29 March – 4 April 2027". Given `today`, its year is left out. */
export function formatDays(t: Translate, { from, to }: DayRange, today?: Day): string {
  const year = to.slice(0, 4);
  if (!from.startsWith(year)) return `${formatDayWithYear(t, from)} – ${formatDayWithYear(t, to)}`;

  const last = today?.startsWith(year) ? formatDay(t, to) : formatDayWithYear(t, to);
  if (from === to) return last;
  if (from >= startOfMonth(to)) return `${monthDayOf(from)}–${last}`;
  return `${formatDay(t, from)} – ${last}`;
}
