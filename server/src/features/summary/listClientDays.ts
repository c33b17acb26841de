import { ascending, byId } from '@tikir/core/collections';
import type { List } from '@tikir/core/contract/common';
import type { ClientDay } from '@tikir/core/contract/summary';
import { sql } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { pageOf } from '../../db/pages';
import { listMembers } from '../../db/queries/members';
import { isDue, isListed } from '../instances/conditions';
import { selectNotes } from '../notes/queries';

const PAGE_SIZE = 50;
const NOTE_LENGTH = 200;

/** A row for each client, whoever has been silent longest first. */
export async function listClientDays(
  db: Database,
  { workspace, today }: Caller,
  cursor?: string,
): Promise<List<ClientDay>> {
  const members = await listMembers(db, workspace.id);
  const inOrder = members
    .filter(({ role, active }) => role === 'employee' && active)
    .sort((a, b) => ascending(a.lastAnsweredOn ?? '', b.lastAnsweredOn ?? ''));
  const { items, next } = pageOf(
    inOrder.slice(inOrder.findIndex(({ id }) => id === cursor) + 1),
    PAGE_SIZE,
  );

  const todays = sql`from instances
    where member_id = client.id and ${isListed(today)} and ${isDue(today)}
      and coalesce(greatest(due_date, answered_on) >= ${today} or answered_on is null, false)`;
  const lastNote = selectNotes(db, workspace.id)
    .clearSelect()
    .select([
      sql`left(steps.note, ${NOTE_LENGTH})`.as('lastNote'),
      'title as lastNoteTitle',
      'at as lastNoteAt',
    ])
    .where(
      sql<boolean>`for_member_id = client.id and steps.member_id = client.id and steps.note is not null`,
    )
    .orderBy('at', 'desc')
    .limit(1);
  const { rows } = await sql<Omit<ClientDay, 'displayName' | 'lastAnsweredOn'>>`
    select client.id, total, done, last_note, last_note_title, last_note_at,
      (select min(period_end) from instances where member_id = client.id) as first_asked_on
    from unnest(${items.map(({ id }) => id)}::uuid[]) as client (id)
      left join lateral ${lastNote} as newest on true,
      lateral (select count(*) as total, count(*) filter (where state = 'done') as done ${todays}) as day`.execute(
    db,
  );

  const days = byId(rows);
  return {
    items: items.flatMap((client) => {
      const day = days.get(client.id);
      return day ? { ...client, ...day } : [];
    }),
    next,
  };
}
