import type { Recurrence } from '../contract/tasks';
import { formatDayWithYear, formatList, weekdayName } from '../text/format';
import type { Translate } from '../text/translate';
import { tidyRecurrence } from './periods';

/** "Every day", "Every Monday and Friday", "Every month on day 31" or "Once, on 8 March 2027". */
export function describeRecurrence(t: Translate, recurrence: Recurrence): string {
  const { weekday, weekdays, monthDay, dueDate } = tidyRecurrence(recurrence);
  if (dueDate) return t('editor.onceOn', { day: formatDayWithYear(t, dueDate) });
  if (monthDay) return t('editor.everyMonth', { day: monthDay });

  const days = weekday ? [weekday] : weekdays;
  if (!days) return t('editor.everyDay');
  return t('editor.everyWeekday', {
    days: formatList(
      t,
      days.map((day) => weekdayName(t, day)),
    ),
  });
}
