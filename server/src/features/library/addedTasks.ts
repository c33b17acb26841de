import { addDays } from '@tikir/core/calendar/days';
import { unique } from '@tikir/core/collections';
import { LANGUAGES } from '@tikir/core/languages';
import type { LibraryItem, LibraryList, Wording } from '@tikir/core/library/businessTypes/types';
import { LIMITS } from '@tikir/core/limits';
import { foldCase } from '@tikir/core/text/letters';
import { sql } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Database } from '../../db/database';
import { liveTasks } from '../tasks/queries';

export interface OwnTask {
  id: string;
  title: string;
  list: string | null;
  libraryKey: string | null;
  isAssigned: boolean;
  /** A one-off whose day passed with nobody to do it. Adding its list again gives it the new date. */
  needsNewDate: boolean;
}

/** Tells which item a task came from, whatever its language and however it was renamed since. */
export function libraryKeyOf(list: LibraryList, item: LibraryItem): string {
  return `${list.id}/${item.title.en}`;
}

/** The workspace's tasks, but for the one-offs that people were given and that are now over. */
export function readOwnTasks(db: Database, { workspace, today }: WorkspaceNow): Promise<OwnTask[]> {
  const isAssigned = sql<boolean>`exists (
    select from live_assignments where task_def_id = task_defs.id)`;
  const isPast = sql<boolean>`coalesce(task_defs.due_date < ${today}, false)`;
  const isStillOwed = sql<boolean>`exists (
    select from visible_instances
    where task_def_id = task_defs.id and due_date = task_defs.due_date
      and due_date >= ${addDays(today, -LIMITS.overdueDays)}
      and state not in ('done', 'unable'))`;
  return liveTasks(db, workspace.id)
    .select(['id', 'title', 'list', 'libraryKey', isAssigned.as('isAssigned')])
    .select(sql<boolean>`${isPast} and not ${isAssigned}`.as('needsNewDate'))
    .where(sql<boolean>`(not ${isPast} or not ${isAssigned} or ${isStillOwed})`)
    .orderBy('needsNewDate')
    .orderBy('position')
    .execute();
}

function isSpellingOf(wording: Wording, text: string | null): boolean {
  return (
    text !== null && LANGUAGES.some((language) => foldCase(wording[language]) === foldCase(text))
  );
}

/**
 * The task that stands for each of a list's items, where there is one: the task made from it, or
 * else the same task under the same heading, from another ready-made list or typed by hand.
 */
export function tasksFrom(list: LibraryList, tasks: OwnTask[]): Map<LibraryItem, OwnTask> {
  const madeFromIt = tasks.filter(({ libraryKey }) => libraryKey?.startsWith(`${list.id}/`));
  const headings = unique(tasks.map((task) => task.list)).filter(
    (heading) => heading === madeFromIt[0]?.list || isSpellingOf(list.name, heading),
  );
  const neighbours = tasks.filter((task) => headings.includes(task.list));

  const found = new Map<LibraryItem, OwnTask>();
  for (const item of list.items) {
    const task =
      madeFromIt.find(({ libraryKey }) => libraryKey === libraryKeyOf(list, item)) ??
      neighbours.find(
        ({ libraryKey, title }) =>
          libraryKey?.endsWith(`/${item.title.en}`) || isSpellingOf(item.title, title),
      );
    if (task) found.set(item, task);
  }
  return found;
}
