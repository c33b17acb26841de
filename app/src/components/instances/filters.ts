import { isAnswered } from '@tikir/core/instances/outcome';
import { matchesSearch } from '@tikir/core/text/letters';
import { isTheirs, type TaskLine } from '../../hooks/taskLines';

export interface Filters {
  search: string;
  memberId: string | null;
  state: 'open' | 'done' | 'unable' | null;
  hasNote: boolean;
}

export const NO_FILTERS: Filters = { search: '', memberId: null, state: null, hasNote: false };

export function passes({ instance, task, people = [] }: TaskLine, filters: Filters): boolean {
  const asked = people.filter(
    (person) =>
      !filters.memberId ||
      (person.instance.memberId === filters.memberId && isTheirs(person.instance)),
  );
  if (asked.length === 0) return false;
  const states = asked.map((person) =>
    isAnswered(person.instance) ? person.instance.state : 'open',
  );
  if (filters.state && !states.includes(filters.state)) return false;

  const notes = asked
    .flatMap((person) => [person.instance, ...person.instance.asides])
    .flatMap(({ note }) => note ?? []);
  if (filters.hasNote && notes.length === 0) return false;
  if (!filters.search) return true;
  return matchesSearch(
    [instance.title, task?.list, ...notes, ...asked.map(({ name }) => name)].join(' '),
    filters.search,
  );
}
