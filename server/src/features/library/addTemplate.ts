import type { AddTemplate } from '@tikir/core/contract/library';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Task } from '@tikir/core/contract/tasks';
import type { LibraryList } from '@tikir/core/library/businessTypes/types';
import { businessTypes } from '@tikir/core/library/catalogue';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { insertTasks } from '../tasks/createTask';
import { updateTask } from '../tasks/updateTask';
import { libraryKeyOf, readOwnTasks, tasksFrom } from './addedTasks';

function findList(id: string): LibraryList {
  const list = businessTypes.flatMap(({ lists }) => lists).find((one) => one.id === id);
  if (!list) throw new Refusal('not_found');
  return list;
}

/** Gives the workspace an unassigned task for each item that it lacks, and returns those. */
export async function addTemplate(
  db: Database,
  caller: Caller,
  id: string,
  input: AddTemplate,
): Promise<Task[]> {
  const list = findList(id);
  const { locale = caller.workspace.language } = input;
  // Only one-off tasks take it, and the library's are all for the turn of the year.
  const dueDate = input.dueDate ?? `${caller.today.slice(0, 4)}-12-31`;

  return reviseWorkspace(db, caller, async (trx, current) => {
    const present = tasksFrom(list, await readOwnTasks(trx, current));
    // They join the rest of their list, which may be under its name in the other language.
    const listName = [...present.values()][0]?.list ?? list.name[locale];

    const tasks: Task[] = [];
    for (const task of present.values()) {
      if (task.needsNewDate) tasks.push(await updateTask(trx, caller, task.id, { dueDate }));
    }
    const missing = list.items.filter((item) => !present.has(item));
    const inputs = missing.map((item) => ({
      ...item,
      title: item.title[locale],
      dueDate,
      completion: current.workspace.forClients ? 'everyone' : list.completion,
      list: listName,
      libraryKey: libraryKeyOf(list, item),
    }));
    return [...tasks, ...(await insertTasks(trx, current, inputs))];
  });
}
