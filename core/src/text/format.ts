import { addDays, monthDayOf, monthOf, weekdayOf, type Day } from '../calendar/days';
import type { Translate } from './translate';

function nth(commaSeparated: string, position: number): string {
  return commaSeparated.split(',')[position - 1] ?? '';
}

export function weekdayName(t: Translate, weekday: number): string {
  return nth(t('common.weekdays'), weekday);
}

export function shortWeekdayName(t: Translate, weekday: number): string {
  return nth(t('common.shortWeekdays'), weekday);
}

export function monthName(t: Translate, day: Day): string {
  return nth(t('common.months'), monthOf(day));
}

/** "8 March" */
export function formatDay(t: Translate, day: Day): string {
  return `${monthDayOf(day)} ${monthName(t, day)}`;
}

/** "8 March 2027" */
export function formatDayWithYear(t: Translate, day: Day): string {
  return `${formatDay(t, day)} ${day.slice(0, 4)}`;
}

/** "Monday 8 March" */
export function formatDayWithWeekday(t: Translate, day: Day): string {
  const weekday = weekdayName(t, weekdayOf(day));
  return t('common.dayWithWeekday', { weekday, day: formatDay(t, day) });
}

/** "today", "tomorrow", "yesterday" or the date, for use inside a sentence. */
export function formatNearDay(t: Translate, day: Day, today: Day): string {
  if (day === today) return t('common.todayInSentence');
  if (day === addDays(today, 1)) return t('common.tomorrowInSentence');
  if (day === addDays(today, -1)) return t('common.yesterdayInSentence');
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? formatDayWithWeekday(t, day) : formatDayWithYear(t, day);
}

/** "7 h 30 min" */
export function formatDuration(t: Translate, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.minutes', { minutes });
  return t(minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes', { hours, minutes });
}

/** "Deniz, Ece and Mert". Past `most`, the rest are counted: "Deniz, Ece and 5 more". */
export function formatList(t: Translate, items: string[], most = items.length): string {
  const rest = t('common.more', { count: items.length - most });
  const shown = items.length > most + 1 ? [...items.slice(0, most), rest] : items;
  const last = shown.at(-1) ?? '';
  return shown.length < 2 ? last : t('common.and', { first: shown.slice(0, -1).join(', '), last });
}
