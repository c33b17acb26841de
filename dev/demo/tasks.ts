import type { Time } from '@tikir/core/calendar/workingDay';
import type { NewTask } from '@tikir/core/contract/tasks';
import type { STAFF } from '../logins';

export type StaffName = keyof typeof STAFF;

interface DemoTask {
  task: NewTask;
  /** Those who take turns to do it. They are its people too, unless it has another audience. */
  people: StaffName[];
  /** When it usually gets done. */
  doneAt: Time;
  /** Taken in turn. For a reading, each starts with the number. */
  notes?: string[];
}

const MORNING: StaffName[] = ['deniz', 'ece'];
const EVENING: StaffName[] = ['mert', 'zeynep'];
const FRIDGE = { unit: '°C', min: 0, max: 5 };

type Item = string | (Pick<NewTask, 'title' | 'note' | 'reading'> & Pick<DemoTask, 'notes'>);

/** A daily list for whoever is on shift. */
function shiftList(
  details: Pick<NewTask, 'list' | 'followUpMin'> & Record<'reminderTime' | 'doneAt', Time>,
  items: Item[],
): DemoTask[] {
  const { doneAt, ...shared } = details;
  return items.map((item) => {
    const { notes, ...own } = typeof item === 'string' ? { title: item, notes: [] } : item;
    const task = { ...shared, ...own, frequency: 'daily', audience: 'onShift' } as const;
    return { task, people: doneAt < '15:00' ? MORNING : EVENING, doneAt, notes };
  });
}

export const DEMO_TASKS: DemoTask[] = [
  ...shiftList({ list: 'Opening', reminderTime: '09:30', followUpMin: 30, doneAt: '08:30' }, [
    'Turn off the alarm',
    'Warm up the espresso machine',
    'Set the grinder',
    {
      title: 'Fridge temperature',
      note: 'Read the display on the milk fridge.',
      reading: FRIDGE,
      notes: ['3', '4', '3.5', '2.5', '7 Door was left open', '3', '4.5'],
    },
    {
      title: 'Freezer temperature',
      reading: { unit: '°C', max: -18 },
      notes: ['-19', '-20', '-18.5'],
    },
    {
      title: 'Fill the pastry display',
      notes: ['Only 6 simit came today', '', '', '', '', '', ''],
    },
    'Count the float',
    'Brew the tea',
    'Put the tables outside',
    'Write the day’s board',
  ]),
  ...shiftList({ list: 'Midday', reminderTime: '13:30', doneAt: '13:00' }, [
    'Wipe the tables',
    { title: 'Refill milk and syrups', notes: ['', 'Oat milk is finished', '', ''] },
    'Refill cups and lids',
    'Run the dishwasher',
    'Empty the grounds bin',
    'Water the plants',
  ]),
  ...[10, 12, 17, 20].flatMap((hour) =>
    shiftList({ list: 'Toilets', reminderTime: `${hour}:30`, doneAt: `${hour}:15` }, [
      'Check the toilets',
    ]),
  ),
  ...shiftList({ list: 'Closing', reminderTime: '22:00', followUpMin: 15, doneAt: '21:30' }, [
    'Bring the tables in',
    'Clean the espresso machine',
    'Empty the grinder',
    'Wash the milk jugs',
    'Wrap the leftover cakes',
    'Wipe the counter',
    'Clean the pastry display',
    'Empty the dishwasher',
    { title: 'Take out the bins', notes: ['', 'Blue bin was full', '', ''] },
    'Mop the floor',
    {
      title: 'Close the till',
      note: 'Count the cash, lock the drawer.',
      notes: ['All correct', '20 ₺ short', 'All correct', 'All correct'],
    },
    'Charge the card readers',
    'Turn off the lights',
    'Set the alarm',
  ]),
  {
    task: { title: 'Taste the day’s filter coffee', frequency: 'daily', audience: 'team' },
    people: MORNING,
    doneAt: '14:30',
  },
  {
    task: { title: 'Order milk', frequency: 'weekly', weekday: 1, reminderTime: '11:00' },
    people: ['ece'],
    doneAt: '10:15',
  },
  {
    task: { title: 'Descale the kettle', frequency: 'weekly', weekday: 7 },
    people: MORNING,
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
    doneAt: '14:30',
  },
];
