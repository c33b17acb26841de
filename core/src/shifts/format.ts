import type { Instant } from '../calendar/instants';
import { wallClockAt, type Calendar } from '../calendar/workingDay';

/** "07:05:09" */
export function formatTimer(seconds: number): string {
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

/** "09:00–17:00", or "09:00–…" while it runs. */
export function formatSpan(calendar: Calendar, start: Instant, end: Instant | null): string {
  return `${wallClockAt(calendar, start).time}–${end ? wallClockAt(calendar, end).time : '…'}`;
}
