import { sql, type RawBuilder } from 'kysely';

/** Whether the member in the named column is on approved leave or has a day off. */
export function isAway(
  memberIdColumn: string,
  day: string | RawBuilder<unknown>,
): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from absences
    where absences.member_id = ${sql.ref(memberIdColumn)} and ${day} between "from" and "to")`;
}
