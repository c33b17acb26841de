import type { Day } from '@tikir/core/calendar/days';
import { LONGEST_PERIOD_DAYS } from '@tikir/core/tasks/periods';
import { sql, type RawBuilder } from 'kysely';

// Conditions on a table named `instances`, for queries that count or pick rows without reading them all.

type Today = Day | RawBuilder<unknown>;

/** What the indexes can find: everything that may still be on a list on the day, or later. */
export function lastsUntil(day: Today): RawBuilder<boolean> {
  return sql`(instances.period_end >= ${day} or instances.overdue_until >= ${day})`;
}

/** The same, less the periods that cannot have begun by `today`. It is narrow on any day, so one plan serves all. */
export function runsSince(day: Today, today: Today): RawBuilder<boolean> {
  return sql`(instances.period_end between ${day} and ${today}::date + ${sql.lit(LONGEST_PERIOD_DAYS)}
    or instances.overdue_until is not null and instances.overdue_until >= ${day})`;
}

/** Core's `isListedOn`. */
export function isListed(today: Today): RawBuilder<boolean> {
  return sql`(${runsSince(today, today)} and case
    when instances.frequency = 'once' then instances.overdue_until is not null
      and (instances.answered_on is null or greatest(instances.period_end, instances.answered_on) >= ${today})
    else (instances.withdrawn_at is null or instances.answered_on is not null)
      and date_trunc(
        case instances.frequency when 'daily' then 'day' when 'weekly' then 'week' else 'month' end,
        instances.due_date::timestamp)::date <= ${today}
    end)`;
}

export const IS_UNANSWERED = sql<boolean>`instances.answered_on is null`;

/** Its day has come, or it was sent back before that. */
export function isDue(today: Today): RawBuilder<boolean> {
  return sql`(instances.due_date <= ${today} or instances.sent_back_reason is not null)`;
}

/** Whether its person is there to do it: on duty if it follows the shift, and otherwise not away. */
export function isHeld(
  workspaceIds: string[] | RawBuilder<unknown>,
  today: Today,
): RawBuilder<boolean> {
  return sql`case when instances.follows_shift then instances.on_duty
    else instances.member_id not in (
      select member_id from absences
      where absences.workspace_id = any(${workspaceIds}) and ${today} between "from" and "to") end`;
}
