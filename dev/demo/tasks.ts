import type { NewTask } from '@tikir/core/contract/tasks';
import type { STAFF } from '../logins';

export type StaffName = keyof typeof STAFF;

interface DemoTask {
  task: Omit<NewTask, 'assigneeIds'>;
  people: StaffName[];
  /** When it usually gets done. */
  doneAt: string;
  notes?: string[];
}

const opening = { frequency: 'daily', list: 'Opening', reminderTime: '09:30' } as const;
const closing = { frequency: 'daily', list: 'Closing', reminderTime: '22:00' } as const;
const morning: StaffName[] = ['deniz', 'ece'];
const evening: StaffName[] = ['mert', 'zeynep', 'deniz'];

export const DEMO_TASKS: DemoTask[] = [
  { task: { ...opening, title: 'Warm up the espresso machine' }, people: morning, doneAt: '08:10' },
  {
    task: {
      ...opening,
      title: 'Fridge temperature',
      note: 'Read the display on the milk fridge.',
      noteRequired: true,
    },
    people: morning,
    doneAt: '08:20',
    notes: ['3 °C', '4 °C', '3.5 °C'],
  },
  {
    task: { ...opening, title: 'Fill the pastry display' },
    people: morning,
    doneAt: '08:45',
    notes: ['', '', 'Only 6 simit came today'],
  },
  {
    task: { ...closing, title: 'Take out the bins' },
    people: evening,
    doneAt: '20:50',
    notes: ['', 'Blue bin was full', '', ''],
  },
  { task: { ...closing, title: 'Mop the floor' }, people: evening, doneAt: '21:05' },
  {
    task: { ...closing, title: 'Close the till', note: 'Count the cash, lock the drawer.' },
    people: evening,
    doneAt: '21:45',
    notes: ['All correct', '20 ₺ short', 'All correct', 'All correct'],
  },
  {
    task: { title: 'Order milk', frequency: 'weekly', weekday: 1, reminderTime: '11:00' },
    people: ['ece'],
    doneAt: '10:15',
  },
  {
    task: { title: 'Descale the kettle', frequency: 'weekly', weekday: 7 },
    people: morning,
    doneAt: '14:30',
  },
  {
    task: {
      title: 'Count the stock room',
      frequency: 'monthly',
      monthDay: 31,
      reminderTime: '16:00',
    },
    people: ['deniz', 'mert'],
    doneAt: '15:20',
  },
];
