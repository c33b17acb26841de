import { addDays, endOfMonth, startOfMonth, type Day, type DayRange } from '../calendar/days';
import { DAYS_IN_WEEK, weekAround } from '../calendar/weeks';

export const QUICK_RANGES = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
] as const;
export type QuickRange = (typeof QUICK_RANGES)[number];

const oneDay = (day: Day): DayRange => ({ from: day, to: day });

const monthAround = (day: Day): DayRange => ({ from: startOfMonth(day), to: endOfMonth(day) });

export function quickRanges(today: Day): Record<QuickRange, DayRange> {
  return {
    today: oneDay(today),
    yesterday: oneDay(addDays(today, -1)),
    thisWeek: weekAround(today),
    lastWeek: weekAround(addDays(today, -DAYS_IN_WEEK)),
    thisMonth: monthAround(today),
    lastMonth: monthAround(addDays(startOfMonth(today), -1)),
  };
}

/** The quick range that has exactly these days, if one does. */
export function quickRangeOf({ from, to }: DayRange, today: Day): QuickRange | undefined {
  const ranges = quickRanges(today);
  return QUICK_RANGES.find((name) => ranges[name].from === from && ranges[name].to === to);
}
