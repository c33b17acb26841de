import { addDays } from '@tikir/core/calendar/days';
import type { JobName } from '@tikir/server/db/jobQueue';
import fc from 'fast-check';
import { MOMENTS, openChain, type Moment } from './chain';
import { Cluster } from './cluster';
import { killRound, type Round, type RoundResult } from './killRound';

interface KillRun {
  kills: number;
  /** Fixes the delays. What a server is doing when one ends still varies. */
  seed: number;
  onRound?: (round: Round, result: RoundResult) => void;
}

interface KillTotals extends RoundResult {
  interruptedJobs: Partial<Record<JobName, number>>;
}

function planRounds({ kills, seed }: KillRun): Round[] {
  const delays = fc.record({ killAfterMs: fc.nat(60), pauseMs: fc.nat(40) });
  return fc.sample(delays, { seed, numRuns: kills, unbiased: true }).map((drawn, index) => ({
    ...drawn,
    ...(MOMENTS[index % MOMENTS.length] as Moment),
    day: addDays('2027-03-09', Math.floor(index / MOMENTS.length)),
  }));
}

async function countInterruptedJobs({ db }: Cluster): Promise<KillTotals['interruptedJobs']> {
  const { rows } = await db.query({
    text: `select task_identifier, count(*)::int from graphile_worker.jobs
           where locked_by is not null group by 1`,
    rowMode: 'array',
  });
  return Object.fromEntries(rows);
}

/** Runs a chain on two servers, and keeps killing and replacing one. Rejects at the first fault. */
export async function runKills(run: KillRun): Promise<KillTotals> {
  const cluster = await Cluster.open('2027-03-08 22:00');
  try {
    const [first] = await Promise.all([cluster.start(), cluster.start()]);
    const staff = await openChain(first);
    await cluster.workAt('2027-03-08 23:00');

    const totals = { resentActions: 0, repeatedMessages: 0 };
    for (const round of planRounds(run)) {
      const replacement = cluster.load();
      const result = await killRound(cluster, staff, round);
      totals.resentActions += result.resentActions;
      totals.repeatedMessages += result.repeatedMessages;
      run.onRound?.(round, result);
      await cluster.start(replacement);
      await cluster.finishJobs();
    }
    return { ...totals, interruptedJobs: await countInterruptedJobs(cluster) };
  } finally {
    await cluster.close();
  }
}
