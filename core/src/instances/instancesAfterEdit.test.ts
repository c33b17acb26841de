import { anInstance, aTask, DENIZ, ECE, momentAt, tickedAt } from '@tikir/dev/testing/examples';
import { expect, test } from 'vitest';
import { instancesAfterEdit } from './instancesAfterEdit';

const WEDNESDAY = momentAt('10 14:00');
const weekly = (weekday) => ({ frequency: 'weekly', weekday });
const once = (day) => ({ frequency: 'once', dueDate: `2027-03-${day}` });
const SHARED = { completion: 'anyone', assigneeIds: [DENIZ, ECE] };
const DONE = tickedAt('10 09:00');

/** Edits a task on Wednesday, and says of each instance whose it is, its due day and its state. */
function edit(details, answer, changes) {
  const before = aTask(details);
  const stored = before.assigneeIds.map((memberId) => {
    const isAnswered = memberId === DENIZ || before.completion === 'anyone';
    const instance = anInstance(before, { memberId, ...(isAnswered && answer) });
    return { instance, stepKinds: memberId === DENIZ && answer.doneAt ? ['complete'] : [] };
  });
  return instancesAfterEdit({ before, after: aTask({ ...details, ...changes }) }, stored, WEDNESDAY)
    .map(
      ({ memberId, dueDate, state, withdrawnAt }) =>
        `${memberId === DENIZ ? 'Deniz' : 'Ece'} ${dueDate.slice(8)} ${state}${withdrawnAt ? ', withdrawn' : ''}`,
    )
    .sort();
}

test.each([
  [
    'a due day that is still to come moves an open instance',
    weekly(5),
    {},
    weekly(6),
    ['Deniz 13 open'],
  ],
  ['a new due day leaves an answered instance', weekly(5), DONE, weekly(6), ['Deniz 12 done']],
  [
    'a due day that has passed withdraws one that is not due',
    weekly(5),
    {},
    weekly(1),
    ['Deniz 12 open, withdrawn'],
  ],
  ['a due day that has passed leaves one that is due', weekly(2), {}, weekly(1), ['Deniz 09 open']],
  [
    'a new frequency replaces the open instance',
    {},
    {},
    weekly(5),
    ['Deniz 10 open, withdrawn', 'Deniz 12 open'],
  ],
  ['a new frequency does not ask twice in a day', {}, DONE, weekly(3), ['Deniz 10 done']],
  [
    'a new frequency ends an overdue instance as missed',
    weekly(1),
    {},
    { frequency: 'daily' },
    ['Deniz 08 missed, withdrawn', 'Deniz 10 open'],
  ],
  [
    'weekdays without today withdraw today',
    {},
    {},
    { weekdays: [1, 2] },
    ['Deniz 10 open, withdrawn'],
  ],
  [
    'a new date asks for a done one-off again',
    once(10),
    DONE,
    once(12),
    ['Deniz 10 done, withdrawn', 'Deniz 12 open'],
  ],
  [
    'a new date keeps a one-off’s miss',
    once('09'),
    { state: 'missed' },
    once(12),
    ['Deniz 09 missed, withdrawn', 'Deniz 12 open'],
  ],
  [
    'a removed person’s open instance is withdrawn',
    {},
    {},
    { assigneeIds: [ECE] },
    ['Deniz 10 open, withdrawn', 'Ece 10 open'],
  ],
  [
    'whoever takes over an overdue task owes it',
    weekly(1),
    {},
    { assigneeIds: [ECE] },
    ['Deniz 08 open, withdrawn', 'Ece 08 open'],
  ],
  [
    'whoever is added to an overdue private task owes nothing yet',
    weekly(1),
    {},
    { assigneeIds: [DENIZ, ECE] },
    ['Deniz 08 open'],
  ],
  [
    'whoever joins an overdue shared task owes it',
    { ...weekly(1), completion: 'anyone' },
    {},
    SHARED,
    ['Deniz 08 open', 'Ece 08 open'],
  ],
  [
    'whoever joins a done shared task finds it done',
    { completion: 'anyone' },
    DONE,
    SHARED,
    ['Deniz 10 done', 'Ece 10 done'],
  ],
  [
    'leaving an overdue task that someone still shares is no miss',
    { ...weekly(1), ...SHARED },
    {},
    { assigneeIds: [ECE] },
    ['Deniz 08 open, withdrawn', 'Ece 08 open'],
  ],
  ['deleting withdraws an open instance', {}, {}, { archived: true }, ['Deniz 10 open, withdrawn']],
  [
    'deleting ends an overdue instance as missed',
    weekly(1),
    {},
    { archived: true },
    ['Deniz 08 missed, withdrawn'],
  ],
  [
    'making it private leaves the tick with its maker',
    SHARED,
    DONE,
    { completion: 'everyone' },
    ['Deniz 10 done', 'Ece 10 open'],
  ],
  [
    'sharing it waits while the period has history',
    { assigneeIds: [DENIZ, ECE] },
    DONE,
    SHARED,
    ['Deniz 10 done', 'Ece 10 open'],
  ],
])('%s', (_name, details, answer, changes, expected) => {
  expect(edit(details, answer, changes)).toEqual(expected);
});
