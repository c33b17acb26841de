import { addDays, endOfMonth, startOfMonth, startOfWeek, type Day } from '../calendar/days';
import type { DayRange } from '../contract/common';

export const QUICK_RANGES = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
] as const;
export type QuickRange = (typeof QUICK_RANGES)[number];

const dayOf = (day: Day): DayRange => ({ from: day, to: day });
const weekOf = (day: Day): DayRange => ({
  from: startOfWeek(day),
  to: addDays(startOfWeek(day), 6),
});
const monthOf = (day: Day): DayRange => ({ from: startOfMonth(day), to: endOfMonth(day) });

export function quickRanges(today: Day): Record<QuickRange, DayRange> {
  return {
    today: dayOf(today),
    yesterday: dayOf(addDays(today, -1)),
    thisWeek: weekOf(today),
    lastWeek: weekOf(addDays(today, -7)),
    thisMonth: monthOf(today),
    lastMonth: monthOf(addDays(startOfMonth(today), -1)),
  };
}

/** The quick range that has exactly these days, if one does. */
export function quickRangeOf({ from, to }: DayRange, today: Day): QuickRange | undefined {
  const ranges = quickRanges(today);
  return QUICK_RANGES.find((name) => ranges[name].from === from && ranges[name].to === to);
}
