import type { Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import type { Time } from '@tikir/core/calendar/workingDay';
import type { Break, ShiftTimes } from '@tikir/core/contract/shifts';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface ShiftsTable {
  id: Generated<string>;
  workspaceId: string;
  memberId: string;
  date: Day;
  timeZone: string;
  dayStartsAt: Time;
  clockIn: Instant;
  clockOut: Instant | null;
  breaks: JSONColumnType<Break[]>;
  /** This and the next three follow from the times. They are stored to keep reports quick. */
  inTime: Time;
  outTime: Time | null;
  workedMin: number;
  breakMin: number;
  /** It ended after 16 hours or by its person's word, and no manager has looked at it yet. */
  unconfirmed: Generated<boolean>;
  corrected: Generated<boolean>;
  sentLater: Generated<boolean>;
  version: Generated<number>;
}

export type ShiftRow = Selectable<ShiftsTable>;

export interface ShiftTables {
  shifts: ShiftsTable;
  shiftCorrections: {
    shiftId: string;
    sequence: Generated<number>;
    managerId: string;
    reason: string;
    at: Instant;
    before: JSONColumnType<ShiftTimes | null, string | null>;
  };
}
