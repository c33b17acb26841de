import { eachDay, type Day, type DayRange } from '@tikir/core/calendar/days';
import { groupBy } from '@tikir/core/collections';
import type { Cell, Slot } from '@tikir/core/contract/schedule';
import { isAwayOn } from '@tikir/core/instances/duty';
import type { Database } from '../../db/database';

type Planned = Pick<Slot, 'date' | 'start' | 'end'>;

function cellOn(date: Day, slots: Planned[] = [], leave: DayRange[] = []): Cell {
  if (isAwayOn(leave, date)) return { date, kind: 'onLeave' };
  const slot = slots.find((planned) => planned.date === date);
  if (!slot) return { date, kind: 'empty' };
  const { start, end } = slot;
  return start && end ? { date, kind: 'hours', start, end } : { date, kind: 'dayOff' };
}

/** Finds each person's cells, one for every day of the range. */
export async function readCells(
  db: Database,
  visible: { workspaceId: string } | { memberId: string },
  { from, to }: DayRange,
): Promise<(memberId: string) => Cell[]> {
  const [slots, leave] = await Promise.all([
    db
      .selectFrom('scheduleSlots')
      .select(['memberId', 'date', 'start', 'end'])
      .where((eb) => eb.and(visible))
      .where((eb) => eb.between('date', from, to))
      .execute(),
    db
      .selectFrom('leaveRequests')
      .select(['memberId', 'from', 'to'])
      .where((eb) => eb.and(visible))
      .where('state', '=', 'approved')
      .where('to', '>=', from)
      .where('from', '<=', to)
      .execute(),
  ]);

  const slotsOf = groupBy(slots, ({ memberId }) => memberId);
  const leaveOf = groupBy(leave, ({ memberId }) => memberId);
  const days = eachDay(from, to);
  return (id) => days.map((date) => cellOn(date, slotsOf.get(id), leaveOf.get(id)));
}
