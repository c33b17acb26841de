import { addDays, eachDay, type Day } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import { ringsAt } from '../calendar/ringsAt';
import { dayEnd, workingDayAt } from '../calendar/workingDay';
import { ascending, byId, groupBy, unique } from '../collections';
import type { Agenda, AssignedTask } from '../contract/agenda';
import type { Instance } from '../contract/instances';
import type { PhonePlanReport } from '../contract/reminders';
import { instancesOn } from '../instances/instancesOn';
import { LIMITS } from '../limits';
import { ringVerdict, roundsOf, snoozeSilence } from './ringing';

/** iOS keeps 64 waiting notifications and silently drops the rest. */
const MOST_ALERTS = 60;

/** Far enough to reach a monthly task's next two due days. */
export const PLAN_DAYS = 62;

export interface Alert {
  kind: 'reminder' | 'summary';
  at: Instant;
  agenda: Agenda;
  instances: Instance[];
  /** More than one where the summaries of several workspaces share an alert. */
  workspaceCount: number;
}

export interface PhonePlan {
  alerts: Alert[];
  /** Every alert before this instant is in the plan. */
  coversUntil: Instant;
}

function ringTimes(agenda: Agenda, task: AssignedTask, instance: Instance, day: Day): Instant[] {
  const { workspace, rungTimes } = agenda;
  const timed = roundsOf(workspace, task, day)
    .filter(({ name }) => day !== agenda.day || !rungTimes.includes(name))
    .filter((round) => ringVerdict(workspace, instance, agenda, round) === 'rings')
    .map(({ at }) => at);
  const snoozed = agenda.snoozes
    .filter(({ instanceId }) => instanceId === instance.id && !snoozeSilence(instance, agenda, day))
    .map(({ dueAt }) => dueAt)
    .filter((dueAt) => workingDayAt(workspace, dueAt) === day);
  return unique([...timed, ...snoozed]);
}

function remindersOn(agenda: Agenda, day: Day): Alert[] {
  const tasks = byId(agenda.tasks);
  const rings = instancesOn(agenda, day).flatMap((instance) => {
    const task = tasks.get(instance.taskDefId);
    return task ? ringTimes(agenda, task, instance, day).map((at) => ({ at, instance })) : [];
  });
  return [...groupBy(rings, (ring) => ring.at)].map(([at, together]) => ({
    kind: 'reminder',
    at,
    agenda,
    instances: together.map((ring) => ring.instance),
    workspaceCount: 1,
  }));
}

function summaryOn(agenda: Agenda, day: Day): Alert[] {
  if (!agenda.summaryDays.includes(day)) return [];
  const at = ringsAt(agenda.workspace, day, agenda.workspace.summaryTime);
  return [{ kind: 'summary', at, agenda, instances: [], workspaceCount: 1 }];
}

/** Summaries of the same minute share one alert. A reminder keeps its own, for its buttons' sake. */
function sharingSummaries(alerts: Alert[]): Alert[] {
  const groups = groupBy(alerts, (alert) => (alert.kind === 'summary' ? alert.at : alert));
  return [...groups.values()].map((group) => ({ ...group[0], workspaceCount: group.length }));
}

function planOne(agenda: Agenda, now: Instant): PhonePlan {
  const today = workingDayAt(agenda.workspace, now);
  const lastDay = addDays(today, PLAN_DAYS);
  const alerts: Alert[] = [];
  for (const day of eachDay(today, lastDay)) {
    const onThatDay = [...remindersOn(agenda, day), ...summaryOn(agenda, day)];
    alerts.push(...onThatDay.filter((alert) => alert.at > now));
    if (alerts.length > MOST_ALERTS) return { alerts, coversUntil: dayEnd(agenda.workspace, day) };
  }
  return { alerts, coversUntil: dayEnd(agenda.workspace, lastDay) };
}

/** The next alerts that a phone should ring by itself, across all of its person's workspaces. */
export function planAlerts(agendas: Agenda[], now: Instant): PhonePlan {
  const plans = agendas.map((agenda) => planOne(agenda, now));
  const all = sharingSummaries(plans.flatMap((plan) => plan.alerts)).sort((a, b) =>
    ascending(a.at, b.at),
  );
  const firstLeftOut = all.slice(MOST_ALERTS, MOST_ALERTS + 1).map((alert) => alert.at);
  const [coversUntil = now] = [...firstLeftOut, ...plans.map((plan) => plan.coversUntil)].sort();
  return { alerts: all.slice(0, MOST_ALERTS), coversUntil };
}

/** What a phone tells one workspace's server of its plan. With no plan, it rings nothing. */
export function planReportOf(
  { workspace, revision }: Agenda,
  plan: PhonePlan | null,
): PhonePlanReport {
  const reminders =
    plan?.alerts.filter(
      ({ kind, agenda }) => kind === 'reminder' && agenda.workspace.id === workspace.id,
    ) ?? [];
  // As many as fit one request. A day's worth always does.
  let room = 2 * LIMITS.tasks;
  const alerts = reminders
    .filter(({ instances }) => (room -= instances.length) >= 0)
    .map(({ at, instances }) => ({ at, instanceIds: instances.map(({ id }) => id) }));
  return { revision, coversUntil: plan?.coversUntil ?? null, alerts };
}
