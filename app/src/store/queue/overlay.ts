import { createSelector } from '@reduxjs/toolkit';
import type { Instant } from '@tikir/core/calendar/instants';
import { todayAt } from '@tikir/core/calendar/workingDay';
import { groupBy } from '@tikir/core/collections';
import type { Agenda } from '@tikir/core/contract/agenda';
import type { Instance } from '@tikir/core/contract/instances';
import { snoozeEnd } from '@tikir/core/reminders/ringing';
import { instancesOn } from '@tikir/core/tasks/instancesOn';
import { conflictWith, outcomeAfter, type TaskAction } from '@tikir/core/tasks/outcome';
import { latestSnoozes } from '../agendas';
import { newerOf } from '../confirmed';
import { selectMemberships } from '../selectors';
import type { RootState } from '../types';
import { isTaskAction } from './actions';
import { selectWaiting } from './slice';

// Screens show the server's data with the queue laid over it. Nothing is changed ahead of the
// server, so nothing ever has to be rolled back.

/** An instance as it will be once the queue has been sent. */
export interface ShownInstance extends Instance {
  pending?: boolean;
}

function layOver(instance: Instance, action: TaskAction): Instance {
  return conflictWith(instance, action)
    ? instance
    : { ...instance, ...outcomeAfter(instance, action) };
}

/** A function that turns the server's copy of an instance into the one to show. */
export const selectOverlay = createSelector(
  [selectWaiting, (state: RootState) => state.confirmed, selectMemberships],
  (waiting, confirmed, memberships) => {
    const actions = waiting.filter(isTaskAction).flatMap((action) => {
      const actor = memberships.find(
        ({ workspace }) => workspace.id === action.workspaceId,
      )?.member;
      return actor ? { ...action, actor } : [];
    });
    const byInstance = groupBy(actions, (action) => action.instanceId);

    return (instance: Instance): ShownInstance => {
      const newest = newerOf(instance, confirmed[instance.id]);
      const queued = byInstance.get(instance.id);
      return queued ? { ...queued.reduce(layOver, newest), pending: true } : newest;
    };
  },
);

/** Every workspace's agenda as it will be once the queue has been sent. */
export function agendasWithQueue(state: RootState, now: Instant): Agenda[] {
  const snoozes = selectWaiting(state).flatMap((action) =>
    action.kind === 'snooze'
      ? action.instanceIds.map((instanceId) => ({ instanceId, dueAt: snoozeEnd(action.at) }))
      : [],
  );
  return Object.values(state.agendas).map((agenda) => ({
    ...agenda,
    instances: instancesOn(agenda, todayAt(agenda.workspace, now)).map(selectOverlay(state)),
    snoozes: latestSnoozes([...agenda.snoozes, ...snoozes]),
  }));
}
