import { matchesSearch } from '@tikir/core/text/letters';
import type { TaskLine } from './lines';

export interface Filters {
  search: string;
  memberId: string | null;
  state: 'open' | 'done' | 'unable' | null;
  hasNote: boolean;
}

export const NO_FILTERS: Filters = { search: '', memberId: null, state: null, hasNote: false };

export function passes({ instance, task, people = [] }: TaskLine, filters: Filters): boolean {
  const asked = people.filter(
    (person) => !filters.memberId || person.instance.memberId === filters.memberId,
  );
  if (asked.length === 0) return false;
  if (filters.state && !asked.some((person) => person.instance.state === filters.state))
    return false;

  const notes = asked.flatMap((person) => person.instance.note ?? []);
  if (filters.hasNote && notes.length === 0) return false;
  if (!filters.search) return true;
  return matchesSearch(
    [instance.title, task?.list, ...notes, ...asked.map(({ name }) => name)].join(' '),
    filters.search,
  );
}
