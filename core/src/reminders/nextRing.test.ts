import { expect, test } from 'vitest';
import { nextRing } from './nextRing';

const ISTANBUL = { timeZone: 'Europe/Istanbul', dayStartsAt: '00:00' };
const WEDNESDAY_AT_TWO = '2027-03-10T11:00:00.000Z';

const daily = { frequency: 'daily', reminderTime: '17:00' };
const onMondays = { ...daily, frequency: 'weekly', weekday: 1 };
const overdue = { periodKey: '2027-W10', dueDate: '2027-03-08', state: 'open' };
const doneToday = { periodKey: '2027-03-10', dueDate: '2027-03-10', state: 'done' };

test.each([
  ['a time still to come rings today', daily, {}, '2027-03-10'],
  ['a time that has passed rings tomorrow', { ...daily, reminderTime: '09:00' }, {}, '2027-03-11'],
  ['a task that is done rings tomorrow', daily, { instances: [doneToday] }, '2027-03-11'],
  ['leave is skipped', daily, { away: [{ from: '2027-03-10', to: '2027-03-12' }] }, '2027-03-13'],
  ['a new weekly task whose day has passed rings next week', onMondays, {}, '2027-03-15'],
  ['an overdue weekly task rings today', onMondays, { instances: [overdue] }, '2027-03-10'],
  [
    'a far one-off rings on its day',
    { ...daily, frequency: 'once', dueDate: '2027-12-31' },
    {},
    '2027-12-31',
  ],
  [
    'a one-off whose time has passed never rings',
    { frequency: 'once', dueDate: '2027-03-10', reminderTime: '09:00' },
    {},
    undefined,
  ],
])('%s', (_name, task, person, day) => {
  const ring = nextRing(ISTANBUL, task, [{ away: [], instances: [], ...person }], WEDNESDAY_AT_TWO);

  expect(ring?.day).toBe(day);
});
