import type { Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import type { Time } from '@tikir/core/calendar/workingDay';
import type { LeaveState, LeaveType } from '@tikir/core/contract/leave';
import type { Generated } from 'kysely';

export interface AbsenceTables {
  leaveRequests: {
    id: Generated<string>;
    workspaceId: string;
    memberId: string;
    type: LeaveType;
    from: Day;
    to: Day;
    note: string | null;
    state: Generated<LeaveState>;
    declineReason: string | null;
    decidedBy: string | null;
    createdAt: Instant;
  };
  scheduleSlots: {
    id: Generated<string>;
    workspaceId: string;
    memberId: string;
    date: Day;
    start: Time | null;
    end: Time | null;
    dayOff: Generated<boolean>;
    /** Its person was deactivated by then, so nobody expected them. */
    lapsed: Generated<boolean>;
  };
  /** A view, and the one definition of "away": approved leave, and cells marked "Day off". */
  absences: { workspaceId: string; memberId: string; from: Day; to: Day };
}
