import { describe, expect, test } from 'vitest';
import { eachDay } from '../calendar/days';
import { translator } from '../text/translate';
import { formatBarHours, hoursChart } from './hoursChart';
import { quickRanges } from './quickRanges';
import { formatShare, taskOverview } from './taskOverview';
import { timeDocument } from './timeDocument';
import { timeOverview } from './timeOverview';

const t = translator('en');
const workspace = { name: 'Kadıköy Branch', timeZone: 'Europe/Istanbul', dayStartsAt: '00:00' };
const subject = { workspace, from: '2027-03-08', to: '2027-03-14' };

const day = (changes = {}) => ({
  date: '2027-03-08',
  firstIn: '09:00',
  lastOut: '17:00',
  times: [{ in: '09:00', out: '17:00' }],
  workedMin: 450,
  breakMin: 30,
  lateMin: 0,
  earlyMin: 0,
  needsReview: false,
  corrected: false,
  ...changes,
});
const person = (changes = {}) => ({
  memberId: 'deniz',
  displayName: 'Deniz',
  active: true,
  workedMin: 0,
  breakMin: 0,
  running: false,
  leaveDays: { annual: 0, sick: 0, personal: 0 },
  leave: [],
  absentDays: 0,
  absences: [],
  days: [],
  ...changes,
});
const reportOf = (...daysOfEach) => ({ people: daysOfEach.map((days) => person({ days })) });

test('quick ranges reach back over New Year', () => {
  expect(quickRanges('2027-01-01')).toEqual({
    today: { from: '2027-01-01', to: '2027-01-01' },
    yesterday: { from: '2026-12-31', to: '2026-12-31' },
    thisWeek: { from: '2026-12-28', to: '2027-01-03' },
    lastWeek: { from: '2026-12-21', to: '2026-12-27' },
    thisMonth: { from: '2027-01-01', to: '2027-01-31' },
    lastMonth: { from: '2026-12-01', to: '2026-12-31' },
  });
});

test('on 31 March, last month is the whole of February', () => {
  expect(quickRanges('2027-03-31').lastMonth).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

describe('a share of the tasks', () => {
  const counts = { done: 999, unable: 0, missed: 1, excused: 0, open: 0 };

  test('is never rounded to all or nothing', () => {
    expect([formatShare(t, counts, 'done'), formatShare(t, counts, 'missed')]).toEqual([
      '99%',
      '1%',
    ]);
  });

  test('makes 100 with the others', () => {
    const eighths = { ...counts, done: 7 };

    expect([formatShare(t, eighths, 'done'), formatShare(t, eighths, 'missed')]).toEqual([
      '87%',
      '13%',
    ]);
  });

  test('has its sign first in Turkish', () => {
    expect(formatShare(translator('tr'), { ...counts, missed: 0 }, 'done')).toBe('%100');
  });
});

test('where a coach’s workspace still has excused tasks, everyone has that column', () => {
  const counts = (excused) => ({ done: 1, unable: 0, missed: 0, excused, open: 2 });
  const people = [
    { memberId: 'deniz', displayName: 'Deniz', ...counts(1) },
    { memberId: 'ece', displayName: 'Ece', ...counts(0) },
  ];

  const overview = taskOverview(t, { forClients: true }, { totals: counts(1), people });

  expect(overview.people[1].figures.map(({ text }) => text)).toEqual(['1', '0', '0', '0', '2']);
});

describe('the time report', () => {
  test('adds up everyone’s hours, breaks and flagged days', () => {
    const report = reportOf([day({ lateMin: 12 }), day({ lateMin: 6, earlyMin: 20 })], [day()]);

    expect(timeOverview(t, report).totals.map(({ label, text }) => `${label} ${text}`)).toEqual([
      'Worked 22 h 30 min',
      'Breaks 1 h 30 min',
      'Late starts 2',
      'Early finishes 1',
    ]);
  });

  test('says in its PDF that a shift is left out until it is reviewed', () => {
    const { html } = timeDocument(t, subject, reportOf([day({ needsReview: true, workedMin: 0 })]));

    expect(html).toContain(t('shifts.leftOut'));
  });

  test.each([
    ['Deniz (Deactivated)', { active: false }],
    ['1 shift is still running', { running: true }],
    ['Sick leave · 3 days', { leave: [{ type: 'sick', from: '2027-03-05', to: '2027-03-07' }] }],
    [
      'Not worked (scheduled 09:00–17:00)',
      { absences: [{ date: '2027-03-08', start: '09:00', end: '17:00' }] },
    ],
    [
      '09:00–11:00\n14:00–17:00',
      {
        days: [
          day({
            times: [
              { in: '09:00', out: '11:00' },
              { in: '14:00', out: '17:00' },
            ],
          }),
        ],
      },
    ],
  ])('says %j in its PDF', (words, changes) => {
    expect(timeDocument(t, subject, { people: [person(changes)] }).html).toContain(words);
  });

  test('makes a PDF of 10,000 lines', () => {
    const { html } = timeDocument(t, subject, reportOf(...Array(100).fill(Array(100).fill(day()))));

    expect(html.match(/09:00–17:00/g)).toHaveLength(10_000);
  });

  test('refuses a PDF of more', () => {
    const report = reportOf(Array(10_000).fill(day()), [day()]);

    expect(() => timeDocument(t, subject, report)).toThrow('too_many_lines');
  });
});

describe('the hours chart', () => {
  test.each([
    ['2027-03-08', '2027-03-10', 'Hours by day', 'Mon 1, Tue 1, Wed 1'],
    ['2027-03-03', '2027-03-16', 'Hours by week', '3 Mar 5, 8 Mar 7, 15 Mar 2'],
    ['2027-01-01', '2027-03-31', 'Hours by month', 'Jan 31, Feb 28, Mar 31'],
    [
      '2026-03-09',
      '2027-03-08',
      'Hours by quarter',
      'Mar 23, Apr–Jun 91, Jul–Sep 92, Oct–Dec 92, Jan–Mar 67',
    ],
  ])('of an hour a day from %s to %s shows %s', (from, to, expectedTitle, expectedBars) => {
    const report = reportOf(eachDay(from, to).map((date) => day({ date, workedMin: 60 })));

    const { title, bars } = hoursChart(t, { from, to }, report);

    expect(title).toBe(expectedTitle);
    expect(bars.map(({ label, workedMin }) => `${label} ${workedMin / 60}`).join(', ')).toBe(
      expectedBars,
    );
  });

  test('writes half an hour with a comma in Turkish', () => {
    expect(formatBarHours(translator('tr'), 450)).toBe('7,5');
  });
});
