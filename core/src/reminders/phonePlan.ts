import { addDays, eachDay, type Day } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import { dayEnd, todayAt, workingDayAt } from '../calendar/workingDay';
import { ascending, byId, groupBy, unique } from '../collections';
import type { Agenda, AssignedTask } from '../contract/agenda';
import type { Instance } from '../contract/instances';
import { instancesOn } from '../tasks/instancesOn';
import { isAwayOn, ringsAt, whySilent } from './ringing';

/** iOS keeps 64 waiting notifications and silently drops the rest. */
const MOST_ALERTS = 60;

/** Far enough to reach a monthly task's next two due days. */
export const PLAN_DAYS = 62;

export interface Alert {
  kind: 'reminder' | 'summary';
  at: Instant;
  agenda: Agenda;
  instances: Instance[];
}

export interface PhonePlan {
  alerts: Alert[];
  /** Every alert before this instant is in the plan. */
  coversUntil: Instant;
}

function ringTimes(agenda: Agenda, task: AssignedTask, instance: Instance, day: Day): Instant[] {
  const snoozed = agenda.snoozes
    .filter((snooze) => snooze.instanceId === instance.id)
    .map((snooze) => snooze.dueAt)
    .filter((dueAt) => workingDayAt(agenda.workspace, dueAt) === day);
  if (!task.reminderTime || instance.dueDate > day) return snoozed;
  if (day === agenda.day && agenda.rungTimes.includes(task.reminderTime)) return snoozed;
  return unique([ringsAt(agenda.workspace, day, task.reminderTime), ...snoozed]);
}

function remindersOn(agenda: Agenda, day: Day): Alert[] {
  const tasks = byId(agenda.tasks);
  const away = isAwayOn(agenda.away, day);
  const rings = instancesOn(agenda, day).flatMap((instance) => {
    const task = tasks.get(instance.taskDefId);
    if (!task) return [];
    const facts = {
      state: instance.state,
      remindFrom: task.remindFrom,
      active: agenda.member.active,
      away,
    };
    return ringTimes(agenda, task, instance, day)
      .filter((at) => whySilent(facts, at) === null)
      .map((at) => ({ at, instance }));
  });
  return [...groupBy(rings, (ring) => ring.at)].map(([at, together]) => ({
    kind: 'reminder',
    at,
    agenda,
    instances: together.map((ring) => ring.instance),
  }));
}

function summaryOn(agenda: Agenda, day: Day): Alert[] {
  if (!agenda.summaryDays.includes(day)) return [];
  const at = ringsAt(agenda.workspace, day, agenda.workspace.summaryTime);
  return [{ kind: 'summary', at, agenda, instances: [] }];
}

function planOne(agenda: Agenda, now: Instant): PhonePlan {
  const today = todayAt(agenda.workspace, now);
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
  const all = plans.flatMap((plan) => plan.alerts).sort((a, b) => ascending(a.at, b.at));
  const firstLeftOut = all.slice(MOST_ALERTS, MOST_ALERTS + 1).map((alert) => alert.at);
  const [coversUntil = now] = [...firstLeftOut, ...plans.map((plan) => plan.coversUntil)].sort();
  return { alerts: all.slice(0, MOST_ALERTS), coversUntil };
}
