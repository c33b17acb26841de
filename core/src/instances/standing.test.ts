import { anInstance, aTask, march, momentAt, tickedAt } from '@tikir/dev/testing/examples';
import { expect, test } from 'vitest';
import { isListedOn, standingOf } from './standing';

const MONDAYS = { frequency: 'weekly', weekday: 1 };
const FRIDAYS = { frequency: 'weekly', weekday: 5 };
const UNABLE = { state: 'unable', answeredOn: '2027-03-09' };

test.each([
  ['before its reminder time', {}, {}, '10 16:59', 'today'],
  ['from its reminder time', {}, {}, '10 17:00', 'late'],
  ['saved after its reminder time', {}, { remindFrom: march('10 17:30') }, '10 18:00', 'today'],
  ['with no reminder time', { reminderTime: null }, {}, '10 23:59', 'today'],
  ['once it is done', {}, tickedAt('10 17:30'), '10 18:00', 'today'],
  ['before its due day', FRIDAYS, {}, '10 18:00', 'later'],
  ['sent back before its due day', FRIDAYS, { sentBackReason: 'Again' }, '10 18:00', 'today'],
  ['after its due day', MONDAYS, {}, '10 08:00', 'overdue'],
  ['done today, after its due day', MONDAYS, tickedAt('10 07:00'), '10 08:00', 'today'],
  ['that could not be done yesterday', MONDAYS, UNABLE, '10 08:00', 'answeredEarlier'],
])('a task %s', (_name, task, instance, time, standing) => {
  expect(standingOf(anInstance(aTask(task), instance), momentAt(time))).toBe(standing);
});

test.each([
  ['before its day', {}, '2027-03-01', true],
  ['30 days after it was missed', { state: 'missed' }, '2027-04-09', true],
  ['31 days after it was missed', { state: 'missed' }, '2027-04-10', false],
  ['the day after it was done on time', tickedAt('10 09:00'), '2027-03-11', false],
  ['on the day that it was done late', tickedAt('15 09:00'), '2027-03-15', true],
  ['the day after it was done late', tickedAt('15 09:00'), '2027-03-16', false],
])('whether a one-off is on the list %s', (_name, answer, day, isListed) => {
  const instance = anInstance(aTask({ frequency: 'once', dueDate: '2027-03-10' }), answer);
  expect(isListedOn(instance, day)).toBe(isListed);
});
