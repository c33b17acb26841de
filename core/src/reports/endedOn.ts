import { addDays, type Day, type DayRange } from '../calendar/days';
import { LONGEST_PERIOD_DAYS } from '../tasks/periods';
import { formatDayWithWeekday } from '../text/format';
import { formatDays } from '../text/formatDays';
import type { Translate } from '../text/translate';

type Days = DayRange & { endedOn?: Day };

/** The tasks that ran out on a day, among them weekly and monthly ones that were due before it. */
export function tasksEndedOn(day: Day): Days {
  return { from: addDays(day, -LONGEST_PERIOD_DAYS), to: day, endedOn: day };
}

/** "8–14 March 2027", or "Last day: Sunday 14 March". */
export function describeDays(t: Translate, days: Days): string {
  if (!days.endedOn) return formatDays(t, days);
  return t('reports.lastDay', { day: formatDayWithWeekday(t, days.endedOn) });
}
