import {
  eachDay,
  monthDayOf,
  monthOf,
  startOfMonth,
  startOfWeek,
  weekdayOf,
  type Day,
  type DayRange,
} from '../calendar/days';
import { groupBy, unique } from '../collections';
import type { TimeReport } from '../contract/timeReport';
import { totalOf } from '../shifts/countDay';
import { monthName, shortWeekdayName } from '../text/format';
import type { TextKey, Translate } from '../text/translate';

/** More would leave no room for their labels on a small phone. */
const MOST_BARS = 7;

/** What one bar stands for. */
interface Step {
  title: TextKey;
  keyOf: (day: Day) => string;
  labelOf: (t: Translate, first: Day, last: Day) => string;
}

function shortMonthName(t: Translate, day: Day): string {
  return monthName(t, day).slice(0, 3);
}

const DAY: Step = {
  title: 'reports.hoursByDay',
  keyOf: (day) => day,
  labelOf: (t, day) => shortWeekdayName(t, weekdayOf(day)),
};
const WEEK: Step = {
  title: 'reports.hoursByWeek',
  keyOf: startOfWeek,
  labelOf: (t, first) => `${monthDayOf(first)} ${shortMonthName(t, first)}`,
};
const MONTH: Step = { title: 'reports.hoursByMonth', keyOf: startOfMonth, labelOf: shortMonthName };
const QUARTER: Step = {
  title: 'reports.hoursByQuarter',
  keyOf: (day) => `${day.slice(0, 4)}-${Math.ceil(monthOf(day) / 3)}`,
  labelOf: (t, first, last) =>
    unique([shortMonthName(t, first), shortMonthName(t, last)]).join('–'),
};

interface HoursChart {
  title: string;
  bars: { label: string; workedMin: number }[];
}

/** The hours worked over the range, in the finest steps that fit. */
export function hoursChart(
  t: Translate,
  { from, to }: DayRange,
  { people }: TimeReport,
): HoursChart {
  const days = eachDay(from, to);
  const step =
    [DAY, WEEK, MONTH].find(({ keyOf }) => groupBy(days, keyOf).size <= MOST_BARS) ?? QUARTER;
  const workedOn = groupBy(
    people.flatMap((person) => person.days),
    ({ date }) => date,
  );
  const bars = [...groupBy(days, step.keyOf).values()].map((barDays) => ({
    label: step.labelOf(t, barDays[0], barDays.at(-1) ?? barDays[0]),
    workedMin: totalOf(barDays.flatMap((day) => workedOn.get(day) ?? [])).workedMin,
  }));
  return { title: t(step.title), bars };
}

/** "7.5", or "7,5" in Turkish. From 100 hours on there is no room for the decimal. */
export function formatBarHours(t: Translate, minutes: number): string {
  const hours = minutes / 60;
  return String(Number(hours.toFixed(hours < 100 ? 1 : 0))).replace('.', t('reports.decimalMark'));
}
