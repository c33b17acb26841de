import { instantAt } from '@tikir/core/calendar/workingDay';
import type { Instance } from '@tikir/core/contract/instances';
import type { Task } from '@tikir/core/contract/tasks';
import { newInstance } from '@tikir/core/instances/newInstance';
import { periodOn, tidyRecurrence } from '@tikir/core/tasks/periods';

export const ISTANBUL = { timeZone: 'Europe/Istanbul', dayStartsAt: '00:00' };
export const DENIZ = '00000000-0000-4000-8000-00000000000d';
export const ECE = '00000000-0000-4000-8000-00000000000e';
export const NO_HOURS = { away: [], slots: [], shifts: [] };

/** `10 14:00` is that time on 10 March 2027 in Istanbul. The 8th is a Monday. */
export const march = (dayAndTime: string) =>
  instantAt(ISTANBUL, `2027-03-${dayAndTime.slice(0, 2)}`, dayAndTime.slice(3));

export const momentAt = (dayAndTime: string) => ({
  workspace: ISTANBUL,
  now: march(dayAndTime),
  today: `2027-03-${dayAndTime.slice(0, 2)}`,
});

export const aTask = (details: Partial<Task> = {}): Task => ({
  id: '00000000-0000-4000-8000-000000000001',
  workspaceId: 'workspace',
  title: 'Close the till',
  note: null,
  reminderTime: '17:00',
  followUpMin: null,
  audience: 'people',
  assigneeIds: [DENIZ],
  completion: 'everyone',
  noteRequired: false,
  reading: null,
  list: null,
  position: 1,
  archived: false,
  ...details,
  ...tidyRecurrence({ frequency: 'daily', ...details }),
});

export const anInstance = (
  task: Task,
  details: Partial<Instance> = {},
  day = '2027-03-10',
): Instance => ({
  ...newInstance(task, details.memberId ?? DENIZ, periodOn(task, day)),
  version: 1,
  ...details,
});

/** The fields of a tick by Deniz. */
export const tickedAt = (dayAndTime: string): Partial<Instance> => ({
  state: 'done',
  doneAt: march(dayAndTime),
  doneBy: DENIZ,
  doneFor: DENIZ,
  answeredOn: momentAt(dayAndTime).today,
});
