import { expect, test } from 'vitest';
import { translator } from '../text/translate';
import { reminderText, summaryText } from './wording';

const t = translator('en');
const TELEGRAM_LIMIT = 4096;
const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('a summary that would run to 6,000 characters keeps its totals and fits one Telegram message', () => {
  const people = many(200, (index) => ({
    memberId: '',
    displayName: `Someone with a long name ${index}`,
    open: [{}, {}],
  }));
  const unable = many(50, () => ({ title: 'T'.repeat(120), displayName: 'N'.repeat(80) }));
  const summary = { openCount: 400, people, uncovered: many(50, () => 'T'.repeat(120)), unable };

  const { title, body } = summaryText(t, 'W'.repeat(80), summary);

  expect(`${title}\n${body}`.length).toBeLessThanOrEqual(TELEGRAM_LIMIT);
  expect(body).toMatch(/^400 tasks are open for 200 people\.\n.*\nand 127 more\n/s);
});

test('a reminder of 2,000 tasks fits one Telegram message', () => {
  const { title, body } = reminderText(
    t,
    'W'.repeat(80),
    many(2000, () => 'T'.repeat(120)),
  );

  expect(`${title}\n${body}`.length).toBeLessThanOrEqual(TELEGRAM_LIMIT);
});
