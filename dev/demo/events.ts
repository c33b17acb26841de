import type { Instant } from '@tikir/core/calendar/instants';
import type { Task } from '@tikir/core/contract/tasks';
import type { Person } from '../client/person';
import type { StaffName } from './tasks';

export interface DemoCafe {
  owner: Person;
  staff: Record<StaffName, Person>;
  tasks: Task[];
}

/** Something that someone does in the demo café's past. */
export interface DemoEvent {
  at: Instant;
  happen: () => Promise<unknown>;
}
