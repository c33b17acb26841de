import type { Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import type { HistoryStep, Instance } from '@tikir/core/contract/instances';
import type { Completion, Task } from '@tikir/core/contract/tasks';
import type { Generated } from 'kysely';

interface TaskDefsTable extends Omit<
  Task,
  'id' | 'assigneeIds' | 'completion' | 'noteRequired' | 'archived'
> {
  id: Generated<string>;
  completion: Generated<Completion>;
  noteRequired: Generated<boolean>;
  archived: Generated<boolean>;
  /** The library item that it was added from. */
  libraryKey: string | null;
}

interface AssignmentsTable {
  taskDefId: string;
  memberId: string;
  position: number;
  /** A removed assignee's row stays, because their past instances belong to it. */
  removed: Generated<boolean>;
  firstDue: Day;
  remindFrom: Instant;
  /** The workspace revision that a phone must have read to know this reminder. */
  reminderRevision: number;
}

interface InstancesTable extends Omit<Instance, 'doneByName'> {
  workspaceId: string;
  /** When the period ends. Stored, so that a later change of zone can't move a past day's end. */
  endsAt: Instant;
  /** The working day of its tick or its "Couldn't do it". */
  answeredOn: Day | null;
  withdrawnAt: Instant | null;
}

export interface TaskTables {
  taskDefs: TaskDefsTable;
  assignments: AssignmentsTable;
  /** A view: the assignments of active members that have not been removed. */
  liveAssignments: AssignmentsTable;
  instances: InstancesTable;
  /** A view: all instances but those withdrawn with no answer. Lists and reports read this. */
  visibleInstances: InstancesTable;
  instanceSteps: Omit<HistoryStep, 'memberName'> & {
    instanceId: string;
    sequence: Generated<number>;
  };
}
