import { Refusal } from '@tikir/core/contract/refusal';
import type { TaskReportQuery } from '@tikir/core/contract/taskReport';
import { foldCase, plainLetters } from '@tikir/core/text/letters';
import type { Database } from '../../db/database';
import { findMember } from '../../db/queries/members';
import type { Scope } from './queries';

/** How the tasks spell a list. Typed without its Turkish letters it still matches, unless that is another list. */
async function spellingsOf(db: Database, workspaceId: string, typed: string): Promise<string[]> {
  const rows = await db
    .selectFrom('taskDefs')
    .select('list')
    .distinct()
    .where('workspaceId', '=', workspaceId)
    .execute();
  const lists = rows.flatMap(({ list }) => list ?? []);
  const alike = lists.filter((list) => plainLetters(list) === plainLetters(typed));
  const same = alike.filter((list) => foldCase(list) === foldCase(typed));
  return same.length > 0 ? same : alike;
}

/** Refuses a person or a task of another workspace. A deleted task still has its report. */
export async function readScope(
  db: Database,
  workspaceId: string,
  { from, to, endedOn, memberId, taskDefId, list }: TaskReportQuery,
): Promise<Scope> {
  if (memberId) await findMember(db, workspaceId, memberId);
  if (taskDefId)
    await db
      .selectFrom('taskDefs')
      .select('id')
      .where((eb) => eb.and({ workspaceId, id: taskDefId }))
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const lists = list ? await spellingsOf(db, workspaceId, list) : undefined;
  return { from, to, endedOn, memberId, taskDefId, lists };
}
