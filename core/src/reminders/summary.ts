import { groupBy } from '../collections';
import type { Instance } from '../contract/instances';
import type { Summary } from '../contract/reminders';
import { compareNames } from '../text/letters';

/** An instance that is due today, is overdue, or was overdue and got its answer today. */
export type DueInstance = Pick<
  Instance,
  'id' | 'taskDefId' | 'memberId' | 'title' | 'completion' | 'state' | 'note'
> & {
  displayName: string;
  away: boolean;
};

/** Where the day's work stands. */
export function summarise(due: DueInstance[]): Summary {
  const openHere = due.filter((instance) => instance.state === 'open' && !instance.away);
  const people = [...groupBy(openHere, (instance) => instance.memberId)]
    .map(([memberId, instances]) => ({
      memberId,
      displayName: instances[0].displayName,
      open: instances.map(({ id, title }) => ({ id, title })),
    }))
    .sort((a, b) => b.open.length - a.open.length || compareNames(a.displayName, b.displayName));

  const uncovered = [...groupBy(due, (instance) => instance.taskDefId).values()]
    .filter((instances) => instances.every(({ state, away }) => state === 'open' && away))
    .map(([first]) => first.title);

  const unable = due
    .filter((instance) => instance.state === 'unable')
    .map(({ id, title, displayName, note }) => ({ id, title, displayName, note }));

  const jobs = new Set(
    openHere.map(({ id, completion, taskDefId }) => (completion === 'anyone' ? taskDefId : id)),
  );
  return { dueCount: due.length, openCount: jobs.size, people, uncovered, unable };
}
