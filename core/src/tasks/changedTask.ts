import type { Day } from '../calendar/days';
import { byId } from '../collections';
import type { Member } from '../contract/members';
import { Refusal } from '../contract/refusal';
import { recurrenceSchema, type Audience, type Task, type TaskChanges } from '../contract/tasks';
import { foldCase } from '../text/letters';
import { tidyRecurrence } from './periods';

/** What a task's fields are read against. */
export interface TaskSetting {
  forClients: boolean;
  today: Day;
  members: Pick<Member, 'id' | 'role' | 'active'>[];
  /** The names of the workspace's other lists. */
  lists: string[];
}

/** Whether a task is this person's, given whether they were chosen for it. */
export function isInAudience(
  audience: Audience,
  { active, role }: Pick<Member, 'role' | 'active'>,
  isChosen: boolean,
): boolean {
  return active && { people: isChosen, team: role === 'employee', onShift: true }[audience];
}

function peopleOf({ audience, assigneeIds }: Task, members: TaskSetting['members']): string[] {
  const membersById = byId(members);
  if (audience === 'people' && assigneeIds.some((id) => !membersById.has(id)))
    throw new Refusal('unknown_assignee', { field: 'assigneeIds' });
  const candidates =
    audience === 'people' ? assigneeIds.flatMap((id) => membersById.get(id) ?? []) : members;
  return candidates.filter((member) => isInAudience(audience, member, true)).map(({ id }) => id);
}

/** "closing" joins the list "Closing". */
function spelledAsListed(list: string | null, lists: string[]): string | null {
  return list && (lists.find((known) => foldCase(known) === foldCase(list)) ?? list);
}

/** A task with changes made to it. It refuses changes that don't fit the rest of the task, or its workspace. */
export function changedTask<Stored extends Task>(
  before: Stored,
  changes: TaskChanges,
  setting: TaskSetting,
): Stored {
  const merged = { ...before, ...changes };
  const { audience, completion, reminderTime } = merged;
  const recurrence = tidyRecurrence(recurrenceSchema.parse(merged));
  const namesPeople = changes.audience !== undefined || changes.assigneeIds !== undefined;
  const assigneeIds = namesPeople ? peopleOf(merged, setting.members) : before.assigneeIds;

  if (
    recurrence.dueDate &&
    recurrence.dueDate !== before.dueDate &&
    recurrence.dueDate < setting.today
  )
    throw new Refusal('date_in_past', { field: 'dueDate' });
  if (changes.assigneeIds && audience === 'people' && assigneeIds.length === 0)
    throw new Refusal('unknown_assignee', { field: 'assigneeIds' });
  if (setting.forClients && completion === 'anyone')
    throw new Refusal('clients_share_nothing', { field: 'completion' });
  if (setting.forClients && audience === 'onShift')
    throw new Refusal('clients_have_no_shifts', { field: 'audience' });
  if (audience === 'onShift' && !reminderTime)
    throw new Refusal('shift_needs_time', { field: 'reminderTime' });

  return {
    ...merged,
    ...recurrence,
    assigneeIds,
    followUpMin: reminderTime ? merged.followUpMin : null,
    list: changes.list ? spelledAsListed(changes.list, setting.lists) : merged.list,
  };
}
