import type { Instant } from '@tikir/core/calendar/instants';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { byId } from '@tikir/core/collections';
import type { Agenda, AssignedTask } from '@tikir/core/contract/agenda';
import type { Instance } from '@tikir/core/contract/instances';
import { UNTOUCHED } from '@tikir/core/instances/outcome';
import { lastOverdueDay } from '@tikir/core/tasks/periods';

/** Of the copied slices' stored shape. A change to a shape needs a new version, and an upgrade below. */
export const COPY_VERSION = 2;

/** Version 1 kept `remindFrom` with the task, and knew nothing of shifts, readings or replies. */
function upgradeAgenda(old: Agenda): Agenda {
  const tasks = byId(old.tasks as (AssignedTask & { remindFrom: Instant })[]);
  const upgradeInstance = (instance: Instance): Instance => {
    const { taskDefId, frequency, dueDate, state, doneAt } = instance;
    const unableOn = state === 'unable' ? old.day : null;
    return {
      ...UNTOUCHED,
      ...instance,
      overdueUntil: frequency === 'once' ? lastOverdueDay(dueDate) : null,
      withdrawnAt: null,
      reminderTime: tasks.get(taskDefId)?.reminderTime ?? null,
      remindFrom: tasks.get(taskDefId)?.remindFrom ?? null,
      followsShift: false,
      onDuty: true,
      reading: null,
      answeredOn: doneAt ? workingDayAt(old.workspace, doneAt) : unableOn,
      lastSendBack: null,
      asides: [],
    };
  };
  const added = { audience: 'people', followUpMin: null, reading: null, lastNote: null } as const;
  return {
    ...old,
    // No server gives this stamp, so the agenda is read again at the first chance.
    stamp: -1,
    slots: [],
    shifts: [],
    tasks: old.tasks.map((task) => ({ ...task, ...added })),
    instances: old.instances.map(upgradeInstance),
  };
}

/** A stored slice in today's shape. One from a later release is left unread: the server has it all. */
export function upgradeCopy(name: string, version: number, value: unknown): unknown {
  if (version > COPY_VERSION) return undefined;
  if (version === COPY_VERSION || name !== 'agendas') return value;
  const agendas = Object.entries(value as Record<string, Agenda>);
  return Object.fromEntries(agendas.map(([id, agenda]) => [id, upgradeAgenda(agenda)]));
}
