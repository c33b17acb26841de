import { weekdayOf, type Day } from '../calendar/days';
import { formatDay, shortWeekdayName } from '../text/format';
import type { Translate } from '../text/translate';

/** "Mon 8 March" */
export function formatLineDay(t: Translate, day: Day): string {
  return t('common.dayWithWeekday', {
    weekday: shortWeekdayName(t, weekdayOf(day)),
    day: formatDay(t, day),
  });
}
