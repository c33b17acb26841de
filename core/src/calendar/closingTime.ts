import type { Time } from './workingDay';

const LATEST_CLOSING = '05:00';

/** The settings that suit a place that closes at this time. */
export function settingsForClosing(closesAt: Time): { dayStartsAt: Time; summaryTime: Time } {
  if (closesAt === '00:00') return { dayStartsAt: '00:00', summaryTime: '23:59' };
  if (closesAt > LATEST_CLOSING) return { dayStartsAt: '00:00', summaryTime: closesAt };
  const hourAfter = `0${Number(closesAt.slice(0, 2)) + 1}${closesAt.slice(2)}`;
  return { dayStartsAt: hourAfter, summaryTime: closesAt };
}

/** The closing time that a late day start stands for, if any does. */
export function closingBefore(dayStartsAt: Time): Time | null {
  return dayStartsAt > '01:00'
    ? `0${Number(dayStartsAt.slice(0, 2)) - 1}${dayStartsAt.slice(2)}`
    : null;
}
