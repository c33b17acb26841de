import type { Template } from '@tikir/core/contract/library';
import { businessTypes } from '@tikir/core/library/catalogue';
import type { Language } from '@tikir/core/text/phrases';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/identify';
import { libraryKeyOf, readAddedTasks, tasksFrom } from './addedTasks';

/** Every ready-made list, with what the workspace already has of it. */
export async function listTemplates(
  db: Database,
  caller: Caller,
  locale: Language = caller.workspace.language,
): Promise<Template[]> {
  const added = await readAddedTasks(db, caller);
  return businessTypes.flatMap((type) =>
    type.lists.map((list) => ({
      id: list.id,
      businessType: type.id,
      businessTypeName: type.name[locale],
      locale,
      name: list.name[locale],
      completion: list.completion,
      items: list.items.map((item) => ({
        ...item,
        title: item.title[locale],
        added: added.has(libraryKeyOf(list, item)),
      })),
      unassignedTaskIds: tasksFrom(list, added)
        .filter(({ isAssigned }) => !isAssigned)
        .map(({ id }) => id),
    })),
  );
}
