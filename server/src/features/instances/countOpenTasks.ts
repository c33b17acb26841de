import type { PersonProgress } from '@tikir/core/contract/summary';
import { compareNames } from '@tikir/core/text/letters';
import { sql } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Database } from '../../db/database';
import { IS_UNANSWERED, isDue, isHeld, isListed } from './conditions';

interface OpenTasks extends Omit<PersonProgress, 'isOffShift'> {
  allFollowShift: boolean;
}

/** How many due or overdue tasks each person who is here has open, most first. */
export async function countOpenTasks(
  db: Database,
  { workspace, today }: WorkspaceNow,
): Promise<OpenTasks[]> {
  const people = await db
    .selectFrom('instances')
    .innerJoin('members', 'members.id', 'memberId')
    .select((eb) => [
      'members.id as memberId',
      'displayName',
      eb.fn.countAll<number>().as('openCount'),
      sql<boolean>`every(follows_shift)`.as('allFollowShift'),
    ])
    .where('instances.workspaceId', '=', workspace.id)
    .where((eb) =>
      eb.and([isListed(today), isDue(today), IS_UNANSWERED, isHeld([workspace.id], today)]),
    )
    .groupBy('members.id')
    .execute();
  return people.sort(
    (a, b) => b.openCount - a.openCount || compareNames(a.displayName, b.displayName),
  );
}
