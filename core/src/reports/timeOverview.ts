import type { TimeReport, TimeReportDay } from '../contract/timeReport';
import { totalOf } from '../shifts/countDay';
import { formatDuration } from '../text/format';
import type { Translate } from '../text/translate';
import type { Figure, Overview } from './overview';

function figuresOf(t: Translate, days: TimeReportDay[]): Figure[] {
  const { workedMin, breakMin } = totalOf(days);
  const flagged = (label: string, minutes: 'lateMin' | 'earlyMin'): Figure => {
    const count = days.filter((day) => day[minutes] > 0).length;
    return { label, text: String(count), tone: count > 0 ? 'warning' : undefined };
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
  ];
}

export function timeOverview(t: Translate, { people }: TimeReport): Overview {
  const allDays = people.flatMap(({ days }) => days);
  return {
    title: t('reports.time'),
    totals: figuresOf(t, allDays),
    people: people.map(({ memberId, displayName, days }) => ({
      memberId,
      displayName,
      figures: figuresOf(t, days),
    })),
    remark: allDays.some(({ needsReview }) => needsReview) ? t('shifts.leftOut') : null,
    whyEmpty: allDays.length === 0 ? t('shifts.noShifts') : null,
  };
}

/** "09:12–17:00", or "09:12–…" while the last shift is open. */
export function formatInAndOut({ firstIn, lastOut }: TimeReportDay): string {
  return `${firstIn}–${lastOut ?? '…'}`;
}
