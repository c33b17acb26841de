import type { Instant } from '@tikir/core/calendar/instants';
import type { Time } from '@tikir/core/calendar/workingDay';
import type { Break, ShiftTimes } from '@tikir/core/contract/shifts';
import type { Punctuality, ShiftDay } from '@tikir/core/shifts/slots';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

interface ShiftsTable extends ShiftDay, Punctuality {
  id: Generated<string>;
  workspaceId: string;
  memberId: string;
  /** This and the next two are the workspace's settings when the shift was made. */
  timeZone: string;
  dayStartsAt: Time;
  lateGraceMin: number;
  clockIn: Instant;
  clockOut: Instant | null;
  breaks: JSONColumnType<Break[]>;
  /** This and the next three follow from the times. They are stored to keep reports quick. */
  inTime: Time;
  outTime: Time | null;
  workedMin: number;
  breakMin: number;
  /** Its end is in doubt, and no manager has looked at it yet. */
  unconfirmed: Generated<boolean>;
  endUnknown: Generated<boolean>;
  corrected: Generated<boolean>;
  sentLater: Generated<boolean>;
  version: Generated<number>;
}

export type ShiftRow = Selectable<ShiftsTable>;

export interface ShiftTables {
  shifts: ShiftsTable;
  voidedShifts: ShiftsTable;
  shiftCorrections: {
    /** In `shifts` or in `voidedShifts`. */
    shiftId: string;
    memberId: string;
    sequence: Generated<number>;
    managerId: string;
    reason: string;
    at: Instant;
    before: JSONColumnType<ShiftTimes | null, string | null>;
  };
}
