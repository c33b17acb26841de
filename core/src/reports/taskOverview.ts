import { sumOf } from '../collections';
import type { InstanceState } from '../contract/instances';
import type { TaskCounts, TaskReport, TaskReportQuery } from '../contract/taskReport';
import type { Workspace } from '../contract/workspaces';
import type { Translate } from '../text/translate';
import type { Figure, Overview, ReportTone } from './overview';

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

export function countStates(lines: { state: InstanceState }[]): TaskCounts {
  const counts = { done: 0, unable: 0, missed: 0, excused: 0, open: 0 };
  for (const { state } of lines) counts[state] += 1;
  return counts;
}

type Kind = Pick<Workspace, 'forClients'>;

/** The columns of a whole report. A coach's clients take no leave, unless they were once staff. */
export function statesShown({ forClients }: Kind, rows: TaskCounts[]): InstanceState[] {
  const hasLeave = !forClients || rows.some(({ excused }) => excused > 0);
  return REPORTED_STATES.filter((state) => state !== 'excused' || hasLeave);
}

export function taskFigures(t: Translate, states: InstanceState[], counts: TaskCounts): Figure[] {
  return states.map((state) => ({
    state,
    label: t(`instances.${state}`),
    text: String(counts[state]),
    tone: counts[state] > 0 ? STATE_TONES[state] : undefined,
  }));
}

export function taskOverview(
  t: Translate,
  workspace: Kind,
  { totals, people }: TaskReport,
): Overview {
  const states = statesShown(workspace, [totals, ...people]);
  const surpluses = REPORTED_STATES.map(
    (state) => sumOf(people, (person) => person[state]) - totals[state],
  );
  const remarks = [
    surpluses.some((surplus) => surplus > 0) && t('reports.sharedCountOnce'),
    surpluses.some((surplus) => surplus < 0) && t('reports.nobodysInTotals'),
  ];
  return {
    title: t('reports.tasks'),
    totals: taskFigures(t, states, totals),
    people: people.map(({ memberId, displayName, ...counts }) => ({
      memberId,
      displayName,
      figures: taskFigures(t, states, counts),
    })),
    remark: remarks.filter(Boolean).join(' ') || null,
    whyEmpty: countAll(totals) === 0 ? t('reports.noTasks') : null,
  };
}

/** The name of the person that a report is narrowed to. */
export function chosenName({ people }: TaskReport, asked: TaskReportQuery): string | undefined {
  return people.find(({ memberId }) => memberId === asked.memberId)?.displayName;
}

/** Rounding never hides the one task that was missed. */
function roundedShare(counts: TaskCounts, state: InstanceState): number {
  if (counts[state] === 0) return 0;
  return Math.max(Math.round((100 * counts[state]) / countAll(counts)), 1);
}

/** "85%", or "%85" in Turkish. The largest share is what the others leave, so that they make 100. */
export function formatShare(t: Translate, counts: TaskCounts, state: InstanceState): string {
  const [largest, ...others] = [...REPORTED_STATES].sort((a, b) => counts[b] - counts[a]);
  const percent =
    state === largest
      ? 100 - sumOf(others, (other) => roundedShare(counts, other))
      : roundedShare(counts, state);
  return t('reports.percent', { percent });
}
