import type { AbsenceTables } from './tables/absences';
import type { AccountTables } from './tables/accounts';
import type { AnnouncementTables } from './tables/announcements';
import type { MessageTables } from './tables/messages';
import type { ShiftTables } from './tables/shifts';
import type { TaskTables } from './tables/tasks';

/** Every table and view, in the camel case that queries use. */
export interface Tables
  extends
    AbsenceTables,
    AccountTables,
    AnnouncementTables,
    MessageTables,
    ShiftTables,
    TaskTables {}
