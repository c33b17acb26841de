import type { LibraryItem, LibraryList } from '@tikir/core/library/types';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { WorkspaceNow } from '../accounts/identify';
import { liveTasks } from '../tasks/queries';

interface AddedTask {
  id: string;
  list: string | null;
  isAssigned: boolean;
}

/** By library key. */
export type AddedTasks = Map<string | null, AddedTask>;

/** Tells which item a task came from, whatever its language and however it was renamed since. */
export function libraryKeyOf(list: LibraryList, item: LibraryItem): string {
  return `${list.id}/${item.title.en}`;
}

/** The workspace's tasks from the library. A one-off whose day has passed no longer counts. */
export async function readAddedTasks(
  db: Database,
  { workspace, today }: WorkspaceNow,
): Promise<AddedTasks> {
  const isAssigned = sql<boolean>`exists (
    select from live_assignments where task_def_id = task_defs.id)`;
  const tasks = await liveTasks(db, workspace.id)
    .select(['id', 'list', 'libraryKey', isAssigned.as('isAssigned')])
    .where('libraryKey', 'is not', null)
    .where((eb) => eb('dueDate', 'is', null).or('dueDate', '>=', today))
    .execute();
  return new Map(tasks.map((task) => [task.libraryKey, task]));
}

export function tasksFrom(list: LibraryList, added: AddedTasks): AddedTask[] {
  return list.items.flatMap((item) => added.get(libraryKeyOf(list, item)) ?? []);
}
