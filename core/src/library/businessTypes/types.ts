import type { Reading } from '../../contract/tasks';

export type Wording = { en: string; tr: string };

/** Monday is 1 and Sunday is 7. */
type IsoWeekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export type LibraryItem = {
  /** Added tasks are traced back by the English title, so rewording it makes a new item. */
  title: Wording;
  /** Set on tasks that record something in words. */
  noteRequired?: boolean;
  /** Its range is a usual one, for the manager to change. */
  reading?: Reading;
} & (
  | { frequency: 'once' }
  | { frequency: 'daily' }
  | { frequency: 'weekly'; weekday: IsoWeekday }
  | {
      frequency: 'monthly';
      /** From 1 to 31. */
      monthDay: number;
    }
);

export type LibraryList = {
  /** Kebab-case, unique across the library, and the same in every release. */
  id: string;
  /** Becomes the heading over these tasks on an employee's screen. At most 40 characters. */
  name: Wording;
  /** Whether one assignee's tick finishes a task, or each assignee ticks their own. */
  completion: 'anyone' | 'everyone';
  items: LibraryItem[];
};

export type BusinessType = {
  id: string;
  name: Wording;
  lists: LibraryList[];
};
