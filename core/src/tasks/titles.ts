import { groupBy } from '../collections';
import type { Instance } from '../contract/instances';

// A task that is done several times a day is one task for each time, all with one title.
type Timed = Pick<Instance, 'title' | 'reminderTime'>;

/** "Milk fridge (09:00)" */
export function titleWithTime({ title, reminderTime }: Timed): string {
  return reminderTime ? `${title} (${reminderTime})` : title;
}

/** The titles that these tasks have at more than one time of day. */
export function titlesAtSeveralTimes(tasks: Timed[]): Set<string> {
  const repeated = [...groupBy(tasks, ({ title }) => title).values()].filter((alike) =>
    alike.some(({ reminderTime }) => reminderTime !== alike[0].reminderTime),
  );
  return new Set(repeated.map(([{ title }]) => title));
}

/** Tasks' titles, with the time where they would otherwise be alike. */
export function titlesOf(tasks: Timed[]): string[] {
  const repeated = titlesAtSeveralTimes(tasks);
  return tasks.map((task) => (repeated.has(task.title) ? titleWithTime(task) : task.title));
}
