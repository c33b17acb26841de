import type { Calendar } from '../calendar/workingDay';
import { sumOf } from '../collections';
import type { InstanceState } from '../contract/instances';
import type { TaskCounts, TaskReport, TaskReportLine } from '../contract/taskReport';
import { formatWhen } from '../text/formatWhen';
import type { Translate } from '../text/translate';
import { type Figure, type Overview, type ReportTone } from './overview';

export const REPORTED_STATES = ['done', 'unable', 'missed', 'excused', 'open'] as const;

export const STATE_TONES: Record<InstanceState, ReportTone> = {
  done: 'success',
  unable: 'warning',
  missed: 'danger',
  excused: 'away',
  open: 'primary',
};

export function countAll(counts: TaskCounts): number {
  return sumOf(REPORTED_STATES, (state) => counts[state]);
}

function figuresOf(t: Translate, counts: TaskCounts): Figure[] {
  return REPORTED_STATES.map((state) => ({
    label: t(`tasks.${state}`),
    text: String(counts[state]),
    tone: counts[state] > 0 ? STATE_TONES[state] : undefined,
  }));
}

export function taskOverview(t: Translate, { totals, people }: TaskReport): Overview {
  const lineCount = sumOf(people, countAll);
  return {
    title: t('reports.tasks'),
    totals: figuresOf(t, totals),
    people: people.map(({ memberId, displayName, ...counts }) => ({
      memberId,
      displayName,
      figures: figuresOf(t, counts),
    })),
    remark: lineCount > countAll(totals) ? t('reports.sharedCountOnce') : null,
    whyEmpty: lineCount === 0 ? t('reports.noTasks') : null,
  };
}

/** "Done · 21:04". The day is added when it is not the due day. */
export function describeOutcome(t: Translate, calendar: Calendar, line: TaskReportLine): string {
  const { state, doneAt, dueDate, tickedBy } = line;
  const parts = [
    t(`tasks.${state}`),
    doneAt && formatWhen(t, calendar, doneAt, dueDate),
    tickedBy && t('reports.tickedBy', { name: tickedBy }),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** "85%", or "%85" in Turkish. Rounding never hides the one task that was missed. */
export function formatShare(t: Translate, counts: TaskCounts, state: InstanceState): string {
  const exact = (100 * counts[state]) / countAll(counts);
  const percent = exact % 100 === 0 ? exact : Math.min(Math.max(Math.round(exact), 1), 99);
  return t('reports.percent', { percent });
}
