import type { Instance } from '../contract/instances';
import type { Definition } from '../contract/tasks';
import { lastOverdueDay, type Period } from '../tasks/periods';
import { instanceId } from './instanceId';
import { UNTOUCHED } from './outcome';

type Asked = Pick<
  Instance,
  'title' | 'frequency' | 'reminderTime' | 'followsShift' | 'reading' | 'overdueUntil'
> &
  Period;

/** What an instance takes from its task. Once it is answered it keeps these, whatever is edited. */
export function askedBy(task: Definition, period: Period): Asked {
  return {
    ...period,
    title: task.title,
    frequency: task.frequency,
    reminderTime: task.reminderTime,
    followsShift: task.audience === 'onShift',
    reading: task.reading,
    overdueUntil: task.frequency === 'once' ? lastOverdueDay(period.dueDate) : null,
  };
}

export function newInstance(task: Definition, memberId: string, period: Period): Instance {
  return {
    id: instanceId(task.id, memberId, period.periodKey),
    taskDefId: task.id,
    memberId,
    completion: task.completion,
    ...askedBy(task, period),
    ...UNTOUCHED,
    withdrawnAt: null,
    remindFrom: null,
    onDuty: true,
    lastSendBack: null,
    asides: [],
    version: 0,
  };
}
