import {
  actionTime,
  CLOCK_TOLERANCE_MIN,
  wasSentLater,
  type DeviceTimes,
} from '@tikir/core/calendar/actionTime';
import { addDays, earlierDay, laterDay, type Day } from '@tikir/core/calendar/days';
import { addMinutes, MINUTES_IN_DAY, type Instant } from '@tikir/core/calendar/instants';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import type { Instance, TaskActionInput, TaskActionKind } from '@tikir/core/contract/instances';
import type { Demands } from '@tikir/core/instances/judgeAction';
import { isAnswered, type TaskAction } from '@tikir/core/instances/outcome';
import { LIMITS } from '@tikir/core/limits';
import { periodStart } from '@tikir/core/tasks/periods';
import { splitReading } from '@tikir/core/tasks/readings';
import type { Caller } from '../../context/caller';
import type { SwitchedOn } from '../../db/tables/tasks';
import type { LockedInstance } from './lockInstance';

export interface ActionRequest extends TaskActionInput {
  id: string;
  kind: TaskActionKind;
}

/** A queued action counts from when it was made, or from its arrival if that took too long. */
function madeAt(times: DeviceTimes, now: Instant): Instant {
  const at = actionTime(times, now);
  return at < addMinutes(now, -LIMITS.lateActionDays * MINUTES_IN_DAY) ? now : at;
}

/** The working day of an instant. Whether that was within the period does not change with the zone. */
function madeOn(
  { workspace, now, today }: Caller,
  { instance, endsAt }: LockedInstance,
  at: Instant,
): Day {
  const byTheClock = workingDayAt(workspace, at);
  const day = byTheClock === workingDayAt(workspace, now) ? today : byTheClock;
  if (at >= endsAt) return laterDay(day, addDays(instance.periodEnd, 1));
  // A phone that is a little fast opens the day a little early.
  const soon = workingDayAt(workspace, addMinutes(at, CLOCK_TOLERANCE_MIN));
  return soon === periodStart(instance) ? soon : earlierDay(day, instance.periodEnd);
}

/** An action, with what its task asked for when it was made. */
export function actionAsMade(
  caller: Caller,
  locked: LockedInstance,
  request: ActionRequest,
): { action: TaskAction; demands: Demands; wasPrivate: boolean } {
  const { instance, task } = locked;
  const { kind, note = null, value = null } = request;
  const at = madeAt(request, caller.now);
  const wasOn = (setting: keyof SwitchedOn): boolean => at >= (task.switchedOn[setting] ?? at);
  const demands = {
    note: task.noteRequired && wasOn('note'),
    reading: instance.reading !== null && wasOn('reading'),
  };

  const isInNote = kind === 'complete' && demands.reading && value === null;
  const split = isInNote ? splitReading(note ?? '', instance.reading?.unit) : undefined;
  const wasCorrectedSince = instance.asides.some(
    (aside) => aside.kind === 'correct' && aside.at > at,
  );
  const takesValue =
    kind === 'complete' || kind === 'correct' || (kind === 'note' && !wasCorrectedSince);
  const action = {
    kind,
    actor: caller.member,
    ...(split && !split.refusal ? split : { note, value: takesValue ? value : null }),
    at,
    day: madeOn(caller, locked, at),
    sentLater: wasSentLater(at, caller.now),
  };
  return { action, demands, wasPrivate: !wasOn('sharing') };
}

/** A reading is judged by the range of its day, though the range has been edited on a later one. */
export function withRangeOf(day: Day, locked: LockedInstance): LockedInstance {
  const { earlierRange } = locked.task.switchedOn;
  if (
    !earlierRange ||
    day >= earlierRange.changedOn ||
    locked.instance.periodEnd < earlierRange.changedOn
  )
    return locked;
  const asItWas = (copy: Instance): Instance =>
    isAnswered(copy) ? copy : { ...copy, reading: earlierRange.reading };
  return { ...locked, instance: asItWas(locked.instance), group: locked.group.map(asItWas) };
}
