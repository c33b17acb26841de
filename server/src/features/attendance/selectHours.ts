import type { DayHours } from '@tikir/core/shifts/slots';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

/** The cells that hold hours, as opposed to a day off. */
export function selectHours(
  db: Database,
): SelectQueryBuilder<Tables, 'scheduleSlots', DayHours & { memberId: string }> {
  return db
    .selectFrom('scheduleSlots')
    .select(['memberId', 'date', 'start', 'end'])
    .where('dayOff', 'is', false)
    .$narrowType<{ start: NotNull; end: NotNull }>();
}
