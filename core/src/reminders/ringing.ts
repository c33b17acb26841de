import type { Day } from '../calendar/days';
import { addMinutes, startOfMinute, type Instant } from '../calendar/instants';
import { dayEnd, dayStart, instantAt, type Calendar, type Time } from '../calendar/workingDay';
import type { DayRange } from '../contract/common';
import type { InstanceState } from '../contract/instances';

const SNOOZE_MIN = 30;

/** When a reminder or summary time rings. A clock change never pushes it out of its working day. */
export function ringsAt(calendar: Calendar, day: Day, time: Time): Instant {
  const wanted = instantAt(calendar, day, time);
  const first = dayStart(calendar, day);
  const last = addMinutes(dayEnd(calendar, day), -1);
  if (wanted < first) return first;
  return wanted > last ? last : wanted;
}

export function snoozeEnd(snoozedAt: Instant): Instant {
  return startOfMinute(addMinutes(snoozedAt, SNOOZE_MIN));
}

export function isAwayOn(away: DayRange[], day: Day): boolean {
  return away.some(({ from, to }) => from <= day && day <= to);
}

export const SILENCES = ['deactivated', 'away', 'finished', 'set_too_late'] as const;
export type Silence = (typeof SILENCES)[number];

export interface ReminderFacts {
  state: InstanceState;
  remindFrom: Instant;
  active: boolean;
  away: boolean;
}

/** Why a due task stays silent at its time, or null when it rings. Server and phone both ask this. */
export function whySilent(facts: ReminderFacts, at: Instant): Silence | null {
  if (!facts.active) return 'deactivated';
  if (facts.away) return 'away';
  if (facts.state !== 'open') return 'finished';
  return at < facts.remindFrom ? 'set_too_late' : null;
}
