import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Day } from '@tikir/core/calendar/days';
import type { Time } from '@tikir/core/calendar/workingDay';
import type { NewTask } from '@tikir/core/contract/tasks';
import { instanceId } from '@tikir/core/instances/instanceId';
import type { JobName } from '@tikir/server/db/jobQueue';
import { openBranch, through, type Reader } from './branch';
import type { ServerProcess } from './serverProcess';

export interface Moment {
  time: Time;
  /** The server that starts this job first is killed. */
  job: JobName;
  /** A task that nobody ticks, so that it rings for everyone. */
  reminder?: string;
  /** It is that task's follow-up, of which the manager hears too. */
  isFollowUp?: boolean;
}

/** Kills while the day's instances, reminders and follow-ups are made, and one for each channel. */
export const MOMENTS: Moment[] = [
  { time: '00:00', job: 'workspace' },
  { time: '09:00', job: 'workspace', reminder: 'Check the fridge' },
  { time: '09:30', job: 'workspace', reminder: 'Check the fridge', isFollowUp: true },
  { time: '13:00', job: 'push', reminder: 'Wipe the tables' },
  { time: '17:00', job: 'telegram', reminder: 'Close the till' },
];

export const RINGING_TASKS: Partial<NewTask>[] = [
  { title: 'Check the fridge', reminderTime: '09:00', followUpMin: 30 },
  { title: 'Wipe the tables', reminderTime: '13:00' },
  { title: 'Close the till', reminderTime: '17:00' },
];

const BRANCHES = 6;

export interface Employee extends Reader {
  /** Half of the branches make no calls, so that only the sweep can open their day. */
  usesPhone: boolean;
  taskToTick: Record<Time, string>;
}

export async function openChain(server: ServerProcess): Promise<Employee[]> {
  const employees: Employee[] = [];
  for (let number = 1; number <= BRANCHES; number++) {
    const { owner, staff } = await openBranch(server, `Branch ${number}`, ['Can', 'Deniz', 'Ece']);
    const people = staff.map(({ person }) => person);
    const taskToTick: Employee['taskToTick'] = {};
    for (const { time } of MOMENTS) {
      const task = await owner.addTask(people, { title: `${time} round`, completion: 'everyone' });
      taskToTick[time] = task.id;
    }
    for (const task of RINGING_TASKS) await owner.addTask(people, task);
    const usesPhone = number % 2 === 0;
    employees.push(...staff.map((reader) => ({ ...reader, usesPhone, taskToTick })));
  }
  return employees;
}

/**
 * Works a shift with a tick and a break, calling the servers in turn. As on a phone, an action with
 * no answer goes again under the same id. Returns how many did.
 */
export async function workShift(
  [one, other]: [ServerProcess, ServerProcess],
  { person, taskToTick }: Employee,
  { day, time, pauseMs }: { day: Day; time: Time; pauseMs: number },
): Promise<number> {
  const paths = [
    '/shifts/clock-in',
    `/instances/${instanceId(taskToTick[time] as string, person.id, day)}/complete`,
    '/shifts/break/start',
    '/shifts/break/end',
    '/shifts/clock-out',
  ];
  let resent = 0;
  for (const path of paths) {
    const headers = { 'idempotency-key': randomUUID() };
    try {
      await through(one, person).post(path, {}, headers);
    } catch (error) {
      // This is how `fetch` fails. Any answer but success is a fault.
      if (!(error instanceof TypeError)) throw error;
      resent += 1;
      await through(other, person).post(path, {}, headers);
    }
    [one, other] = [other, one];
    await sleep(pauseMs);
  }
  return resent;
}
