import { addMinutes, minutesBetween, toInstant, type Instant } from './instants';

/** A phone's clock may differ from the server's by this much before it counts as wrong. */
export const CLOCK_TOLERANCE_MIN = 2;
const SENT_LATER_AFTER_MIN = 5;

/** Readings of the phone's own clock: when the action was made, and when it was sent. */
export interface DeviceTimes {
  deviceTime?: Instant;
  sentAt?: Instant;
}

/** When a queued action really happened. The gap between sending and arrival shows a wrong clock. */
export function actionTime({ deviceTime, sentAt }: DeviceTimes, arrival: Instant): Instant {
  if (!deviceTime) return arrival;
  const clockIsWrong = sentAt && Math.abs(minutesBetween(sentAt, arrival)) > CLOCK_TOLERANCE_MIN;
  const correctionMs = clockIsWrong ? Date.parse(arrival) - Date.parse(sentAt) : 0;
  return toInstant(Math.min(Date.parse(deviceTime) + correctionMs, Date.parse(arrival)));
}

export function wasSentLater(at: Instant, arrival: Instant): boolean {
  return arrival > addMinutes(at, SENT_LATER_AFTER_MIN);
}
