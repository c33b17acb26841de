import { createSelector } from '@reduxjs/toolkit';
import type { Instant } from '@tikir/core/calendar/instants';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { byId, groupBy } from '@tikir/core/collections';
import type { Agenda } from '@tikir/core/contract/agenda';
import type { Instance } from '@tikir/core/contract/instances';
import type { Shift, ShiftTimes } from '@tikir/core/contract/shifts';
import { isOnDuty } from '@tikir/core/instances/duty';
import { instancesOn } from '@tikir/core/instances/instancesOn';
import { judgeAction } from '@tikir/core/instances/judgeAction';
import { actionBy, type TaskAction } from '@tikir/core/instances/outcome';
import { takeStep } from '@tikir/core/instances/takeStep';
import { snoozeEnd } from '@tikir/core/reminders/ringing';
import { afterTap, tapConflict, type ClockTap } from '@tikir/core/shifts/taps';
import { latestSnoozes } from '../state/agendas';
import { newerOf } from '../state/confirmed';
import { isClockAction, isTaskAction } from '../state/queuedActions';
import { selectAgenda, selectMemberships, selectWaiting } from '../state/selectors';
import type { RootState } from '../state/types';

// Screens show the server's data with the queue laid over it. Nothing is changed ahead of the
// server, so nothing ever has to be rolled back.

/** An instance as it will be once the queue has been sent. */
export interface ShownInstance extends Instance {
  pending?: boolean;
}

function layOver(instance: Instance, action: TaskAction): Instance {
  // What the task demands was checked when the action was made.
  const { step } = judgeAction(instance, [instance], action, { note: false, reading: false });
  return (step && takeStep(instance, [instance], step, action)[0]) || instance;
}

/** A function that turns any copy of an instance into the one to show: the newest known, with the queue over it. */
export const selectOverlay = createSelector(
  [selectWaiting, (state: RootState) => state.confirmed, selectAgenda, selectMemberships],
  (waiting, confirmed, agenda, memberships) => {
    const actions = waiting.filter(isTaskAction).flatMap((action) => {
      const membership = memberships.find(({ workspace }) => workspace.id === action.workspaceId);
      return membership ? { ...actionBy(membership, action), instanceId: action.instanceId } : [];
    });
    const byInstance = groupBy(actions, (action) => action.instanceId);
    const stored = byId(agenda?.instances ?? []);

    return (instance: Instance): ShownInstance => {
      const newest = [stored.get(instance.id), confirmed[instance.id]].reduce(newerOf, instance);
      const queued = byInstance.get(instance.id);
      return queued ? { ...queued.reduce(layOver, newest), pending: true } : newest;
    };
  },
);

/** The agenda's shifts, with a later word on the latest one, and the taps that wait to be sent. */
function shiftsWithTaps(
  shifts: Agenda['shifts'],
  latest: Shift | undefined,
  taps: ClockTap[],
): Agenda['shifts'] {
  const earlier = shifts.filter(({ clockIn }) => latest && clockIn < latest.clockIn);
  const tapped = taps.reduce<ShiftTimes[]>(
    (known, tap) => {
      const last = known.at(-1) ?? null;
      if (tapConflict(last, tap)) return known;
      return [...(tap.kind === 'clock-in' ? known : known.slice(0, -1)), afterTap(last, tap)];
    },
    latest ? [latest] : [],
  );
  return [...earlier, ...tapped];
}

/** A function that makes a stored agenda what it will be once the queue has been sent. */
export const selectWithQueue = createSelector(
  [selectWaiting, selectOverlay, (state: RootState) => state.shifts],
  (allWaiting, overlay, latestShifts) =>
    (agenda: Agenda, now: Instant): Agenda => {
      const { workspace } = agenda;
      const today = workingDayAt(workspace, now);
      const waiting = allWaiting.filter(({ workspaceId }) => workspaceId === workspace.id);
      const shifts = shiftsWithTaps(
        agenda.shifts,
        latestShifts[workspace.id],
        waiting.filter(isClockAction),
      );
      const snoozes = waiting.flatMap((action) => {
        const dueAt = snoozeEnd(workspace, action.at);
        return action.kind === 'snooze' && dueAt
          ? action.instanceIds.map((instanceId) => ({ instanceId, dueAt }))
          : [];
      });
      const instances = [
        ...byId([...agenda.instances, ...instancesOn(agenda, today)]).values(),
      ].map((instance) => ({
        ...overlay(instance),
        onDuty: isOnDuty(instance, { ...agenda, shifts }, { workspace, now, today }),
      }));
      return {
        ...agenda,
        shifts,
        instances,
        snoozes: latestSnoozes([...agenda.snoozes, ...snoozes]),
      };
    },
);
