import type { Day } from '@tikir/core/calendar/days';
import { MINUTES_IN_DAY, minutesBetween, type Instant } from '@tikir/core/calendar/instants';
import { Refusal } from '@tikir/core/contract/refusal';
import type { MemberRow, WorkspaceRow } from '../db/tables/accounts';

export interface Session {
  tokenHash: string;
  userId: string;
}

/** A workspace at one moment, with that moment's working day already open. */
export interface WorkspaceNow {
  workspace: WorkspaceRow;
  now: Instant;
  today: Day;
}

/** Who is asking, where and when. */
export interface Caller extends WorkspaceNow {
  member: MemberRow;
}

/** What a request says of who is asking, and where. */
export interface Credentials {
  tokenHash: string;
  workspaceId: string | null;
}

/** Noting use once a day keeps a write out of nearly every call. */
export function isUseNoted(lastUsedAt: Instant, now: Instant): boolean {
  return minutesBetween(lastUsedAt, now) <= MINUTES_IN_DAY;
}

/** Whose rows a list holds: an employee's own, or for a manager one person's or everyone's. */
export function whoseRows({ member }: Caller, askedFor: string | undefined): string | undefined {
  if (member.role === 'manager') return askedFor;
  if (askedFor && askedFor !== member.id) throw new Refusal('managers_only');
  return member.id;
}
