import { addDays, startOfWeek, type Day, type DayRange } from './days';

export const DAYS_IN_WEEK = 7;

/** The Monday and the Sunday around a day. */
export function weekAround(day: Day): DayRange {
  const from = startOfWeek(day);
  return { from, to: addDays(from, DAYS_IN_WEEK - 1) };
}
