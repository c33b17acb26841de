import type { Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import type { HistoryStep, Instance } from '@tikir/core/contract/instances';
import type { Definition, Reading } from '@tikir/core/contract/tasks';
import type { Generated } from 'kysely';

/** When each of these was last turned on. What was done or fell due before that is not held to it. */
export type SwitchedOn = Partial<Record<'note' | 'reading' | 'followUp' | 'sharing', Instant>>;

interface TaskDefsTable extends Definition {
  switchedOn: SwitchedOn & { earlierRange?: { reading: Reading; changedOn: Day } };
  /** The library item that it was added from. */
  libraryKey: string | null;
}

interface AssignmentsTable {
  taskDefId: string;
  memberId: string;
  position: number;
  removed: boolean;
  /** Its person is deactivated. They have the task again if they come back. */
  paused: boolean;
  /** The workspace revision that a phone must have read to know this reminder. */
  reminderRevision: number;
}

interface InstancesTable extends Omit<Instance, 'doneByName'> {
  workspaceId: string;
  /** When the period ends. Stored, so that a later change of zone can't move a past day's end. */
  endsAt: Instant;
  withdrawnOn: Day | null;
  /** Whether it is missed for its person if nobody does it: false when it was another shift's. */
  answerable: Generated<boolean>;
  /** It is for whoever is on shift and was saved after its time, so nobody can miss it. */
  savedLate: Generated<boolean>;
}

export interface TaskTables {
  taskDefs: TaskDefsTable;
  assignments: AssignmentsTable;
  /** A view: the assignments that are neither removed nor paused. */
  liveAssignments: AssignmentsTable;
  instances: InstancesTable;
  /** A view: all instances but those withdrawn while open. Reports read this. */
  visibleInstances: InstancesTable;
  instanceSteps: Omit<HistoryStep, 'memberName'> & {
    instanceId: string;
    sequence: Generated<number>;
    workspaceId: string;
    /** The instance's person. `memberId` is who took the step. */
    forMemberId: string;
  };
}
