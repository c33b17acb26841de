import type { Day, DayRange } from '../calendar/days';
import { ascending } from '../collections';
import type { TimeFigures, TimeReportDay } from '../contract/timeReport';
import { describeLength } from '../leave/wording';
import { describeFlags, toneOfFlags } from '../shifts/flags';
import type { Minutes } from '../shifts/times';
import { formatDays } from '../text/formatDays';
import type { Translate } from '../text/translate';
import { formatLineDay } from './formatLineDay';
import type { ReportTone } from './overview';

/** One line of a person's time report, in the reader's words. The screen and the PDF both draw it. */
export interface TimeLine {
  key: string;
  date: Day;
  when: string;
  /** Each shift's own, such as "09:12–17:00", or "09:12–…" while it is open. */
  times: string[];
  /** Null where nobody worked. */
  minutes: Minutes | null;
  note: string;
  tone?: ReportTone;
}

function workedLine(t: Translate, day: TimeReportDay): TimeLine {
  const isRunning = day.lastOut === null && !day.needsReview;
  return {
    key: day.date,
    date: day.date,
    when: formatLineDay(t, day.date),
    times: day.times.map((shift) => `${shift.in}–${shift.out ?? '…'}`),
    minutes: day,
    note: [isRunning && t('shifts.stillRunning'), describeFlags(t, day)]
      .filter(Boolean)
      .join(' · '),
    tone: toneOfFlags(day),
  };
}

/** A line for each spell of leave, and for each scheduled day that was not worked. */
export function timeOffLines(
  t: Translate,
  { leave, absences }: TimeFigures,
  nameDay = formatLineDay,
): TimeLine[] {
  const line = ({ from, to }: DayRange, note: string, tone: ReportTone): TimeLine => ({
    key: `off ${from}`,
    date: from,
    when: from === to ? nameDay(t, from) : formatDays(t, { from, to }, to),
    times: [],
    minutes: null,
    note,
    tone,
  });
  return [
    ...leave.map((spell) =>
      line(spell, `${t(`leave.${spell.type}`)} · ${describeLength(t, spell)}`, 'away'),
    ),
    ...absences.map(({ date, start, end }) =>
      line({ from: date, to: date }, t('shifts.absence', { start, end }), 'danger'),
    ),
  ];
}

/** Oldest first. */
export function timeLines(t: Translate, figures: TimeFigures): TimeLine[] {
  const lines = [...figures.days.map((day) => workedLine(t, day)), ...timeOffLines(t, figures)];
  return lines.sort((a, b) => ascending(a.date, b.date));
}
