import { expect, test } from 'vitest';
import { summaryText } from '../summary/summaryText';
import { translator } from '../text/translate';
import { reminderText } from './wording';

const t = translator('en');
const TELEGRAM_LIMIT = 4096;
const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('a summary that would run to 6,000 characters keeps its totals and fits one Telegram message', () => {
  const people = many(200, (index) => ({
    memberId: '',
    displayName: `Someone with a long name ${index}`,
    openCount: 2,
  }));
  const title120 = 'T'.repeat(120);
  const tasks = many(50, (index) => ({
    title: title120,
    list: `${index}`.repeat(40),
    why: 'needsPeople',
    dueDate: '2027-03-01',
    names: many(3, () => 'N'.repeat(80)),
    peopleCount: 9,
  }));
  const problems = many(50, () => ({
    title: title120,
    displayName: 'N'.repeat(80),
    note: '😀'.repeat(500),
    value: null,
  }));
  const summary = {
    openCount: 400,
    people,
    unowned: tasks,
    late: tasks,
    problems,
    problemCount: 50,
  };

  const { title, body } = summaryText(t, { name: 'W'.repeat(80) }, summary, '2027-03-08');

  expect(`${title}\n${body}`.length).toBeLessThanOrEqual(TELEGRAM_LIMIT);
  expect(body).toMatch(/\n400 tasks are open for 200 people\.\n.*\nand \d+ more$/s);
});

test('a reminder of 2,000 tasks fits one Telegram message', () => {
  const { title, body } = reminderText(
    t,
    'W'.repeat(80),
    many(2000, () => 'T'.repeat(120)),
  );

  expect(`${title}\n${body}`.length).toBeLessThanOrEqual(TELEGRAM_LIMIT);
});
