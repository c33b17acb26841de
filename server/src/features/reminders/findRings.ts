import type { Instant } from '@tikir/core/calendar/instants';
import { dayStart, type Time } from '@tikir/core/calendar/workingDay';
import { groupBy, unique } from '@tikir/core/collections';
import type { Attendance } from '@tikir/core/contract/agenda';
import type { Instance } from '@tikir/core/contract/instances';
import type { Member } from '@tikir/core/contract/members';
import type { RemindNow } from '@tikir/core/contract/reminders';
import type { Task } from '@tikir/core/contract/tasks';
import { isAtWork } from '@tikir/core/instances/duty';
import { isAnswered } from '@tikir/core/instances/outcome';
import {
  isCalledFor,
  ringVerdict,
  roundsOf,
  snoozeSilence,
  type RingFacts,
  type Round,
} from '@tikir/core/reminders/ringing';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Database, Transaction } from '../../db/database';
import { readAttendance } from '../attendance/readAttendance';
import { IS_UNANSWERED, isDue, isListed, lastsUntil } from '../instances/conditions';
import { liveTasks } from '../tasks/queries';

/** An instance whose time to ring has come. */
export interface Ring extends Candidate {
  dueAt: Instant;
  /** The round that it belongs to, unless it was asked for. */
  round?: Round;
  verdict: ReturnType<typeof ringVerdict>;
  /** In a round: whether anyone has answered the task, so that it is not left with nobody. */
  isAnsweredBySomeone?: boolean;
}

interface Candidate
  extends
    RingFacts,
    Pick<Instance, 'id' | 'taskDefId' | 'memberId' | 'title' | 'onDuty'>,
    Pick<Task, 'reminderTime' | 'followUpMin'>,
    Pick<Member, 'displayName' | 'active'> {
  followUpFrom: Instant | null;
}

interface Found {
  candidates: Candidate[];
  attendanceOf: (memberId: string) => Attendance;
}

async function findCandidates(
  db: Database,
  { workspace, today }: WorkspaceNow,
  which: Expression<SqlBool>,
): Promise<Found> {
  const candidates = await db
    .selectFrom('instances')
    .innerJoin('taskDefs', 'taskDefs.id', 'instances.taskDefId')
    .innerJoin('members', 'members.id', 'instances.memberId')
    .select([
      'instances.id',
      'taskDefId',
      'memberId',
      'instances.title',
      'state',
      'instances.dueDate',
      'remindFrom',
      'followsShift',
      'onDuty',
      'taskDefs.reminderTime',
      'followUpMin',
      'displayName',
      'active',
      sql<Instant | null>`switched_on ->> 'followUp'`.as('followUpFrom'),
    ])
    .where('instances.workspaceId', '=', workspace.id)
    .where('taskDefs.workspaceId', '=', workspace.id)
    .where(lastsUntil(today))
    // A deactivated person's instances are withdrawn, and the log should still say why they were silent.
    .where(
      sql<boolean>`case when active then withdrawn_at is null and ${isListed(today)} else withdrawn_on = ${today} end`,
    )
    .where(which)
    .orderBy('taskDefs.position')
    .execute();
  const memberIds = unique(candidates.map(({ memberId }) => memberId));
  return {
    candidates,
    attendanceOf: await readAttendance(db, memberIds, { from: today, to: today }),
  };
}

/** Every round of the workspace's day, each once. */
export async function readRounds(
  db: Database,
  { workspace, today }: WorkspaceNow,
): Promise<Round[]> {
  const timings = await liveTasks(db, workspace.id)
    .select(['reminderTime', 'followUpMin'])
    .distinct()
    .execute();
  const rounds = timings.flatMap((timing) => roundsOf(workspace, timing, today));
  return [...new Map(rounds.map((round) => [round.name, round])).values()];
}

export async function findTimedRings(
  db: Database,
  current: WorkspaceNow,
  rounds: Round[],
): Promise<Ring[]> {
  if (rounds.length === 0) return [];
  const { workspace, today } = current;
  const roundsAt = groupBy(rounds, ({ reminderTime }): Time | null => reminderTime);
  const { candidates, attendanceOf } = await findCandidates(
    db,
    current,
    sql`task_defs.reminder_time = any(${[...roundsAt.keys()]}) and instances.due_date <= ${today}`,
  );

  const answeredTasks = new Set(candidates.filter(isAnswered).map(({ taskDefId }) => taskDefId));
  return candidates.flatMap((candidate) => {
    const { memberId, reminderTime, followUpMin, followUpFrom, active } = candidate;
    const isOwn = (round: Round): boolean =>
      !round.followUpMin ||
      (round.followUpMin === followUpMin &&
        round.at >= (followUpFrom ?? round.at) &&
        isCalledFor(candidate, round));
    return (roundsAt.get(reminderTime) ?? []).filter(isOwn).map((round): Ring => {
      const verdict = ringVerdict(workspace, candidate, attendanceOf(memberId), round);
      return {
        ...candidate,
        round,
        dueAt: round.at,
        isAnsweredBySomeone: answeredTasks.has(candidate.taskDefId),
        verdict: active || verdict === 'off_shift' ? verdict : 'deactivated',
      };
    });
  });
}

/** Removes the snoozes that have run out, and returns today's. Earlier days' are dropped. */
export async function takeSnoozedRings(trx: Transaction, current: WorkspaceNow): Promise<Ring[]> {
  const { workspace, now, today } = current;
  const snoozes = await trx
    .deleteFrom('snoozes')
    .where('workspaceId', '=', workspace.id)
    .where('dueAt', '<=', now)
    .returning(['instanceId', 'dueAt'])
    .execute();
  const todays = snoozes.filter((snooze) => snooze.dueAt >= dayStart(workspace, today));
  if (todays.length === 0) return [];

  const dueAts = new Map(todays.map((snooze) => [snooze.instanceId, snooze.dueAt]));
  const { candidates, attendanceOf } = await findCandidates(
    trx,
    current,
    sql`instances.id = any(${[...dueAts.keys()]}) and active`,
  );
  return candidates.map((candidate) => ({
    ...candidate,
    dueAt: dueAts.get(candidate.id) ?? now,
    verdict: snoozeSilence(candidate, attendanceOf(candidate.memberId), today) ?? 'rings',
  }));
}

/** One person's open tasks that are due or overdue, to ring at once: those named, or else all. */
export async function findOpenRings(
  db: Database,
  current: WorkspaceNow,
  { memberId, instanceIds }: RemindNow,
): Promise<Ring[]> {
  const { workspace, now, today } = current;
  const isNamed = instanceIds ? sql`instances.id = any(${instanceIds})` : sql`true`;
  const { candidates, attendanceOf } = await findCandidates(
    db,
    current,
    sql`member_id = ${memberId} and ${isNamed} and active and on_duty and ${IS_UNANSWERED} and ${isDue(today)}`,
  );
  return candidates.map((candidate) => {
    const attendance = attendanceOf(memberId);
    const silence =
      candidate.followsShift && !isAtWork(workspace, attendance, now)
        ? 'off_shift'
        : snoozeSilence(candidate, attendance, today);
    return { ...candidate, dueAt: now, verdict: silence ?? 'rings' };
  });
}
