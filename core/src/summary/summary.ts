import type { Instant } from '../calendar/instants';
import { ringsAt } from '../calendar/ringsAt';
import type { Moment, Time } from '../calendar/workingDay';
import { ascending, groupBy, sumOf } from '../collections';
import type { Instance } from '../contract/instances';
import type {
  DayOverview,
  LateTask,
  ListProgress,
  Summary,
  UnownedTask,
} from '../contract/summary';
import { isAnswered } from '../instances/outcome';
import {
  countsToday,
  isBehind,
  lateFrom,
  standingOf,
  type StandingFacts,
} from '../instances/standing';
import { compareNames } from '../text/letters';

/** The instances of one task and period on today's list that stand alike, counted together. */
export interface Tally
  extends
    StandingFacts,
    Omit<LateTask, 'peopleCount'>,
    Pick<Instance, 'periodKey' | 'state' | 'followsShift'> {
  /** Whether their people are there to do it: on duty, or else not away. */
  isHeld: boolean;
  count: number;
}

/** One task in one period. A shared one is one piece of work, however many people have it. */
interface Job extends Pick<ListProgress, 'list' | 'total' | 'done' | 'late'> {
  open: number;
  /** When it next rings today, while it is open. */
  next?: { at: Instant; time: Time };
  unowned?: UnownedTask;
  behind?: LateTask;
}

const MOST_NAMES = 3;

function jobOf(tallies: [Tally, ...Tally[]], moment: Moment): Job {
  const [first] = tallies;
  const isShared = first.completion === 'anyone';
  const size = (some: Tally[]): number =>
    isShared ? Math.min(some.length, 1) : sumOf(some, ({ count }) => count);

  const due = tallies.filter((tally) => countsToday(standingOf(tally, moment)));
  const held = due.filter((tally) => tally.isHeld || isAnswered(tally));
  const open = held.filter((tally) => !isAnswered(tally));
  const behind = open.filter((tally) => isBehind(standingOf(tally, moment)));
  const unowned = held.length === 0 ? due[0] : undefined;
  const waiting = open[0] ?? unowned;
  const at = waiting?.dueDate === moment.today ? lateFrom(moment.workspace, waiting) : null;

  return {
    list: first.list,
    total: unowned ? 1 : size(held),
    done: size(held.filter(({ state }) => state === 'done')),
    open: size(open),
    late: unowned && isBehind(standingOf(unowned, moment)) ? 1 : size(behind),
    next:
      at && at > moment.now && waiting?.reminderTime
        ? { at, time: waiting.reminderTime }
        : undefined,
    unowned: unowned && { ...unowned, why: unowned.followsShift ? 'nobodyOnShift' : 'allAway' },
    behind: behind[0] && {
      ...behind[0],
      names: behind
        .flatMap(({ names }) => names)
        .sort(compareNames)
        .slice(0, MOST_NAMES),
      peopleCount: sumOf(behind, ({ count }) => count),
    },
  };
}

function progressOf(jobs: [Job, ...Job[]]): ListProgress {
  const [next] = jobs.flatMap((job) => job.next ?? []).sort((a, b) => ascending(a.at, b.at));
  return {
    list: jobs[0].list,
    total: sumOf(jobs, ({ total }) => total),
    done: sumOf(jobs, ({ done }) => done),
    late: sumOf(jobs, ({ late }) => late),
    nextTime: next?.time ?? null,
  };
}

export type DayOfWork = Pick<Summary, 'dueCount' | 'openCount' | 'unowned' | 'late' | 'lists'>;

/** Where the day's work stands, list by list. The tallies come in the manager's order of tasks. */
export function summarise(tallies: Tally[], moment: Moment): DayOfWork {
  const periods = groupBy(tallies, ({ taskDefId, periodKey }) => `${taskDefId} ${periodKey}`);
  const due = [...periods.values()]
    .map((group) => jobOf(group, moment))
    .filter(({ total }) => total > 0);
  const lists = [...groupBy(due, ({ list }) => list).values()];
  const jobs = lists.flat();
  return {
    dueCount: sumOf(jobs, ({ total }) => total),
    openCount: sumOf(jobs, ({ open }) => open),
    unowned: jobs.flatMap(({ unowned }) => unowned ?? []),
    late: jobs.flatMap(({ behind }) => behind ?? []),
    lists: lists.map(progressOf),
  };
}

export function hasNothingToSay({ dueCount, problemCount, unowned }: Summary): boolean {
  return dueCount + problemCount + unowned.length === 0;
}

/** Tasks that are nobody's, as the gaps behind them. With no rota, a gap shows only once its time has passed. */
export function gapsBehind(
  unowned: UnownedTask[],
  hasRota: boolean,
  { workspace, now, today }: Moment,
): DayOverview['unowned'] {
  const known = unowned.filter(
    ({ why, reminderTime }) =>
      why !== 'nobodyOnShift' ||
      hasRota ||
      (reminderTime && ringsAt(workspace, today, reminderTime) <= now),
  );
  const gaps = groupBy(known, ({ why, list, taskDefId, reminderTime }) =>
    [why, list ?? taskDefId, why === 'nobodyOnShift' && reminderTime].join(),
  );
  return [...gaps.values()].map((tasks) => ({ ...tasks[0], count: tasks.length }));
}
