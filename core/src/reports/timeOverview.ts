import { sumOf } from '../collections';
import { LEAVE_TYPES } from '../contract/leave';
import type { TimeFigures, TimeReport, TimeReportPerson } from '../contract/timeReport';
import { totalOf } from '../shifts/countDay';
import { formatDuration } from '../text/format';
import type { TextKey, Translate } from '../text/translate';
import { countTimeLines } from './countRange';
import type { Figure, Overview, ReportTone } from './overview';

/** A count of days away from work. */
interface TimeOff {
  label: TextKey;
  tone: ReportTone;
  daysOf: (person: TimeFigures) => number;
}

const TIME_OFF: TimeOff[] = [
  { label: 'shifts.absentDays', tone: 'danger', daysOf: (person) => person.absentDays },
  ...LEAVE_TYPES.map((type): TimeOff => ({
    label: `leave.${type}`,
    tone: 'away',
    daysOf: (person) => person.leaveDays[type],
  })),
];

function figuresOf(t: Translate, people: TimeFigures[], timeOff: TimeOff[]): Figure[] {
  const days = people.flatMap((person) => person.days);
  const { workedMin, breakMin } = totalOf(days);
  const flagged = (label: string, minutes: 'lateMin' | 'earlyMin'): Figure => {
    const count = days.filter((day) => day[minutes] > 0).length;
    return { label, text: String(count), tone: count > 0 ? 'warning' : undefined };
  };
  const daysOff = ({ label, tone, daysOf }: TimeOff): Figure => {
    const count = sumOf(people, daysOf);
    return count > 0
      ? { label: t(label), text: t('shifts.dayCount', { count }), tone }
      : { label: t(label), text: '0' };
  };
  return [
    {
      label: t('shifts.worked'),
      text: formatDuration(t, workedMin),
      tone: workedMin > 0 ? 'primary' : undefined,
    },
    { label: t('shifts.breaks'), text: formatDuration(t, breakMin) },
    flagged(t('reports.lateStarts'), 'lateMin'),
    flagged(t('reports.earlyFinishes'), 'earlyMin'),
    ...timeOff.map(daysOff),
  ];
}

/** "Deniz", or "Deniz (Deactivated)". */
export function markedName(t: Translate, { displayName, active }: TimeReportPerson): string {
  return active ? displayName : `${displayName} (${t('members.deactivated')})`;
}

export function timeOverview(t: Translate, { people }: TimeReport): Overview {
  // A kind of time off that nobody had gets no column.
  const timeOff = TIME_OFF.filter(({ daysOf }) => sumOf(people, daysOf) > 0);
  const running = people.filter((person) => person.running).length;
  const remarks = [
    people.some(({ days }) => days.some((day) => day.needsReview)) && t('shifts.leftOut'),
    running > 0 && t('shifts.runningRemark', { count: running }),
    people.some(({ leave }) => leave.length > 0) && t('shifts.leaveRemark'),
  ];
  return {
    title: t('reports.time'),
    totals: figuresOf(t, people, timeOff),
    people: people.map((person) => ({
      memberId: person.memberId,
      displayName: markedName(t, person),
      figures: figuresOf(t, [person], timeOff),
    })),
    remark: remarks.filter(Boolean).join(' ') || null,
    whyEmpty: sumOf(people, countTimeLines) === 0 ? t('shifts.noShifts') : null,
  };
}
