import { actionTime, CLOCK_TOLERANCE_MIN, type DeviceTimes } from '@tikir/core/calendar/actionTime';
import { addMinutes, MINUTES_IN_DAY, type Instant } from '@tikir/core/calendar/instants';
import { todayAt, type Calendar } from '@tikir/core/calendar/workingDay';
import type { RefusalCode } from '@tikir/core/contract/refusal';
import { LIMITS } from '@tikir/core/limits';
import { isAnswered } from '@tikir/core/tasks/outcome';
import { periodStart } from '@tikir/core/tasks/periods';
import type { WorkspaceNow } from '../accounts/identify';
import type { LockedInstance } from './lockInstance';

interface JudgedTime {
  /** When the action counts as made. */
  at: Instant;
  /** Why the instance was not there to do at that time, or null if it was. */
  untimely: RefusalCode | null;
}

function whyUntimely(
  calendar: Calendar,
  instance: LockedInstance,
  at: Instant,
): RefusalCode | null {
  if (at >= instance.endsAt) return 'period_ended';
  const opensOn = periodStart(instance);
  const madeOn = todayAt(calendar, addMinutes(at, CLOCK_TOLERANCE_MIN));
  if (opensOn && madeOn < opensOn) return 'period_not_started';
  const wasWithdrawn = instance.withdrawnAt !== null && at >= instance.withdrawnAt;
  return wasWithdrawn && !isAnswered(instance) ? 'task_withdrawn' : null;
}

/** A queued action is judged by when it was made, or by its arrival if that took too long. */
export function judgeTime(
  { workspace, now }: WorkspaceNow,
  instance: LockedInstance,
  times: DeviceTimes,
): JudgedTime {
  const madeAt = actionTime(times, now);
  const isTooOld = madeAt < addMinutes(now, -LIMITS.lateActionDays * MINUTES_IN_DAY);
  const at = isTooOld ? now : madeAt;
  return { at, untimely: whyUntimely(workspace, instance, at) };
}
