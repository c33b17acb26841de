import { addDays, startOfWeek, type Day } from './days';
import type { DayRange } from '../contract/common';

export const DAYS_IN_WEEK = 7;

/** The Monday and the Sunday around a day. */
export function weekAround(day: Day): DayRange {
  const from = startOfWeek(day);
  return { from, to: addDays(from, DAYS_IN_WEEK - 1) };
}
