import type { Recurrence } from '../contract/tasks';
import { formatDayWithYear, formatList, weekdayName } from '../text/format';
import type { Translate } from '../text/translate';
import { tidyRecurrence } from './periods';

/** "Every day", "Every Monday and Friday", "Every month on day 31" or "Once, on 8 March 2027". */
export function describeRecurrence(t: Translate, recurrence: Recurrence): string {
  const { weekday, weekdays, monthDay, dueDate } = tidyRecurrence(recurrence);
  if (dueDate) return t('tasks.onceOn', { day: formatDayWithYear(t, dueDate) });
  if (monthDay) return t('tasks.everyMonth', { day: monthDay });

  const days = weekday ? [weekday] : weekdays;
  if (!days) return t('tasks.everyDay');
  return t('tasks.everyWeekday', {
    days: formatList(
      t,
      days.map((day) => weekdayName(t, day)),
    ),
  });
}
