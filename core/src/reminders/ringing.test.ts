import {
  anInstance,
  aTask,
  ISTANBUL,
  march,
  NO_HOURS,
  tickedAt,
} from '@tikir/dev/testing/examples';
import { expect, test } from 'vitest';
import { isOnShiftAt } from '../instances/duty';
import { ringVerdict, roundsOf } from './ringing';

const AWAY = { away: [{ from: '2027-03-10', to: '2027-03-10' }] };
const scheduled = (start, end, day = '10') => ({ slots: [{ date: `2027-03-${day}`, start, end }] });
const clocked = (clockIn, clockOut = null) => ({
  shifts: [{ clockIn: march(clockIn), clockOut: clockOut && march(clockOut) }],
});

function verdictOn(details, instance, attendance) {
  const task = aTask(details);
  const [round] = roundsOf(ISTANBUL, task, '2027-03-10');
  return ringVerdict(ISTANBUL, anInstance(task, instance), { ...NO_HOURS, ...attendance }, round);
}

test.each([
  ['an open task', {}, {}, {}, 'rings'],
  ['an overdue task', { frequency: 'weekly', weekday: 1 }, {}, {}, 'rings'],
  [
    'a missed one-off',
    { frequency: 'once', dueDate: '2027-03-08' },
    { state: 'missed' },
    {},
    'rings',
  ],
  ['a task outside its person’s hours', {}, {}, scheduled('08:00', '12:00'), 'rings'],
  ['a task before its due day', { frequency: 'weekly', weekday: 5 }, {}, {}, 'not_due'],
  ['a done task', {}, tickedAt('10 09:00'), {}, 'finished'],
  ['a task saved after its time', {}, { remindFrom: march('10 17:01') }, {}, 'set_too_late'],
  ['a task of someone who is away', {}, {}, AWAY, 'away'],
])('for chosen people, %s', (_name, details, instance, attendance, verdict) => {
  expect(verdictOn(details, instance, attendance)).toBe(verdict);
});

test.each([
  ['hours that end then', '17:00', scheduled('09:00', '17:00'), 'rings'],
  ['hours that start then', '17:00', scheduled('17:00', '23:00'), 'rings'],
  ['hours that have ended', '17:00', scheduled('09:00', '16:59'), 'off_shift'],
  ['last night’s overnight hours', '05:00', scheduled('22:00', '06:00', '09'), 'rings'],
  ['hours on a day of leave', '17:00', { ...scheduled('09:00', '18:00'), ...AWAY }, 'off_shift'],
  ['clocked in with no hours', '17:00', clocked('10 15:00'), 'rings'],
  ['clocked in on a day off', '17:00', { ...clocked('10 15:00'), ...AWAY }, 'rings'],
  [
    'working on past the hours',
    '17:00',
    { ...scheduled('08:00', '15:00'), ...clocked('10 08:00') },
    'rings',
  ],
  ['a shift forgotten for 16 hours', '17:00', clocked('10 01:00'), 'off_shift'],
  [
    'clocked out of the hours',
    '17:00',
    { ...scheduled('09:00', '18:00'), ...clocked('10 09:00', '10 16:00') },
    'clocked_out',
  ],
  [
    'clocked out before the hours began',
    '17:00',
    { ...scheduled('16:00', '23:00'), ...clocked('10 09:00', '10 10:00') },
    'rings',
  ],
])('for whoever is on shift, %s', (_name, reminderTime, attendance, verdict) => {
  expect(verdictOn({ audience: 'onShift', reminderTime }, {}, attendance)).toBe(verdict);
});

test('a follow-up that would pass the day’s end comes in its last minute', () => {
  const [, followUp] = roundsOf(ISTANBUL, { reminderTime: '23:45', followUpMin: 30 }, '2027-03-10');
  expect(followUp.at).toBe(march('10 23:59'));
});

test('the evening’s tasks are not the morning shift’s just because it is still running', () => {
  const morning = { ...NO_HOURS, ...scheduled('08:00', '15:00'), ...clocked('10 07:50') };
  expect(isOnShiftAt(ISTANBUL, morning, march('10 22:00'), march('10 10:00'))).toBe(false);
});
