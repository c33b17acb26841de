import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Day } from '@tikir/core/calendar/days';
import { addMinutes } from '@tikir/core/calendar/instants';
import { CHANNELS } from '@tikir/core/contract/reminders';
import { at } from '../client/controls';
import { countSent } from './branch';
import { MOMENTS, RINGING_TASKS, workShift, type Employee, type Moment } from './chain';
import type { Cluster } from './cluster';
import type { ServerProcess } from './serverProcess';

export interface Round extends Moment {
  day: Day;
  killAfterMs: number;
  /** Between one person's actions. */
  pauseMs: number;
}

export interface RoundResult {
  resentActions: number;
  repeatedMessages: number;
}

async function killOne(
  servers: ServerProcess[],
  { job, killAfterMs }: Round,
  swept: Promise<void>,
): Promise<void> {
  const victim = await Promise.race(
    servers.map((server) => server.reported('job started', job).then(() => server)),
  );
  // It may have taken a job from the other's sweep, and the round waits to hear of its own.
  await Promise.all([sleep(killAfterMs), swept]);
  await victim.end('SIGKILL');
}

async function checkRows({ db }: Cluster, staff: Employee[], round: Round): Promise<void> {
  const { rows } = await db.query(
    `select
       (select count(*)::int from instances where member_id = who and due_date = $2) as instances,
       (select count(*)::int from instances where member_id = who and done_at >= $3) as done,
       (select count(*)::int from instance_steps where member_id = who and at >= $3) as ticks,
       (select count(*)::int from messages where member_id = who and created_at >= $3) as inbox,
       (select count(*)::int from messages join members on members.id = member_id
        where kind = 'followUp' and created_at >= $3
          and workspace_id = (select workspace_id from members where id = who)) as "toManager",
       array(select json_build_object('breaks', jsonb_array_length(breaks),
                                      'closed', clock_out is not null)
             from shifts where member_id = who and clock_in >= $3) as shifts
     from unnest($1::uuid[]) as who`,
    [staff.map(({ person }) => person.id), round.day, at(`${round.day} ${round.time}`)],
  );
  const expected = staff.map(({ usesPhone }) => ({
    instances: MOMENTS.length + RINGING_TASKS.length,
    done: usesPhone ? 1 : 0,
    ticks: usesPhone ? 1 : 0,
    inbox: round.reminder ? 1 : 0,
    toManager: round.isFollowUp ? 1 : 0,
    shifts: usesPhone ? [{ breaks: 1, closed: true }] : [],
  }));
  assert.deepEqual(rows, expected);
}

/** Each message goes once, or once from the killed server and once more. Returns how many twice. */
function checkSent(servers: ServerProcess[], staff: Employee[], title: string): number {
  let repeated = 0;
  for (const reader of staff) {
    for (const channel of CHANNELS) {
      const counts = servers.map((server) => countSent([server], reader, title)[channel]);
      assert.equal(
        Math.max(...counts),
        1,
        `"${title}" went by ${channel} ${counts.join(' + ')} times`,
      );
      repeated += Math.min(...counts);
    }
  }
  return repeated;
}

/** Kills one of two busy servers, and checks that two minutes later nothing is lost or doubled. */
export async function killRound(
  cluster: Cluster,
  staff: Employee[],
  round: Round,
): Promise<RoundResult> {
  const servers = cluster.running as [ServerProcess, ServerProcess];
  const startsAt = at(`${round.day} ${round.time}`);
  const phones = staff.filter(({ usesPhone }) => usesPhone);
  for (const server of servers) server.forgetSent();

  const swept = cluster.sweepAt(startsAt);
  const work = async (): Promise<number[]> => {
    await swept;
    return Promise.all(phones.map((phone) => workShift(servers, phone, round)));
  };
  const [, resent] = await Promise.all([killOne(servers, round, swept), work()]);
  await cluster.finishJobs();
  await cluster.workAt(addMinutes(startsAt, 1));
  await cluster.workAt(addMinutes(startsAt, 2));

  await checkRows(cluster, staff, round);
  assert.deepEqual(
    servers.flatMap((server) => server.loggedErrors),
    [],
  );
  return {
    resentActions: resent.reduce((sum, count) => sum + count),
    repeatedMessages: round.reminder ? checkSent(servers, staff, round.reminder) : 0,
  };
}
