import moment from 'moment';

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

export interface DayRange {
  from: Day;
  to: Day;
}

const DAY_MS = 86_400_000;

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Every day from `from` to `to`, both included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function laterDay(first: Day, second: Day): Day {
  return first > second ? first : second;
}

export function earlierDay(first: Day, second: Day): Day {
  return first < second ? first : second;
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function monthDayOf(day: Day): number {
  return Number(day.slice(8));
}

/** 1 is January. */
export function monthOf(day: Day): number {
  return Number(day.slice(5, 7));
}

export function startOfWeek(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}

export function startOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

export function endOfMonth(day: Day): Day {
  return moment.utc(Date.parse(day)).endOf('month').format('YYYY-MM-DD');
}

/** The ISO week, such as `2026-W53`. Around New Year its year is not the day's. */
export function weekKeyOf(day: Day): string {
  return moment.utc(Date.parse(day)).format('GGGG-[W]WW');
}
