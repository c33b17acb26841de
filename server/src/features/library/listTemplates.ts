import type { Template } from '@tikir/core/contract/library';
import type { Language } from '@tikir/core/languages';
import type { BusinessType, LibraryList } from '@tikir/core/library/businessTypes/types';
import { businessTypes, businessTypesForClients } from '@tikir/core/library/catalogue';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { readOwnTasks, tasksFrom, type OwnTask } from './addedTasks';

function toTemplate(
  type: BusinessType,
  list: LibraryList,
  tasks: OwnTask[],
  locale: Language,
): Template {
  const added = new Map([...tasksFrom(list, tasks)].filter(([, task]) => !task.needsNewDate));
  return {
    id: list.id,
    businessType: type.id,
    businessTypeName: type.name[locale],
    locale,
    name: list.name[locale],
    completion: list.completion,
    items: list.items.map((item) => ({
      ...item,
      title: item.title[locale],
      added: added.has(item),
    })),
    unassignedTaskIds: [...added.values()]
      .filter(({ isAssigned }) => !isAssigned)
      .map(({ id }) => id),
  };
}

/** Every ready-made list, with what the workspace already has of it. */
export async function listTemplates(
  db: Database,
  caller: Caller,
  locale: Language = caller.workspace.language,
): Promise<Template[]> {
  const tasks = await readOwnTasks(db, caller);
  const types = caller.workspace.forClients ? businessTypesForClients : businessTypes;
  return types.flatMap((type) => type.lists.map((list) => toTemplate(type, list, tasks, locale)));
}
