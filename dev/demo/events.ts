import type { Instant } from '@tikir/core/calendar/instants';
import type { Person } from '../client/person';
import type { StaffName } from './tasks';

export interface DemoCafe {
  owner: Person;
  staff: Record<StaffName, Person>;
}

/** Something that someone does in the demo café's past. */
export interface DemoEvent {
  at: Instant;
  happen: () => Promise<unknown>;
}
