import { expect, test } from 'vitest';
import { dietitian } from './businessTypes/dietitian';
import { fitnessCoach } from './businessTypes/fitnessCoach';
import { yearEnd } from './businessTypes/yearEnd';
import { businessTypes } from './catalogue';

const lists = businessTypes.flatMap((type) => type.lists);
const items = lists.flatMap((list) => list.items);
const ids = [...businessTypes, ...lists].map(({ id }) => id);
const typeNames = businessTypes.flatMap(({ name }) => [name.en, name.tr]);
const listNames = lists.flatMap(({ name }) => [name.en, name.tr]);
const titles = items.flatMap(({ title }) => [title.en, title.tr]);
const coachingLists = [...fitnessCoach.lists, ...dietitian.lists];

test('the library covers fourteen trades and the year end', () => {
  expect(businessTypes).toHaveLength(15);
});

test('every business type has two or three lists', () => {
  for (const type of businessTypes) {
    expect([2, 3], type.id).toContain(type.lists.length);
  }
});

test('every list has six to twelve tasks', () => {
  for (const list of lists) {
    expect(list.items.length, list.id).toBeGreaterThanOrEqual(6);
    expect(list.items.length, list.id).toBeLessThanOrEqual(12);
  }
});

test('no id is used twice', () => {
  expect(ids).toEqual([...new Set(ids)]);
});

test('ids are kebab-case', () => {
  expect(ids.filter((id) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
});

test.each(['en', 'tr'] as const)('no list repeats a title in %s', (language) => {
  for (const list of lists) {
    const listTitles = list.items.map(({ title }) => title[language]);
    expect(listTitles, list.id).toEqual([...new Set(listTitles)]);
  }
});

test('nothing is left blank in either language', () => {
  expect([...typeNames, ...listNames, ...titles].map((text) => text.trim())).not.toContain('');
});

test('titles are at most 120 characters', () => {
  expect(titles.filter((title) => title.length > 120)).toEqual([]);
});

test('list names are at most 40 characters', () => {
  expect(listNames.filter((name) => name.length > 40)).toEqual([]);
});

test('monthly tasks fall on a day from 1 to 31', () => {
  const monthly = items.filter((item) => item.frequency === 'monthly');
  expect(monthly.filter(({ monthDay }) => monthDay < 1 || monthDay > 31)).toEqual([]);
});

test('a task that records something asks for a note or a reading', () => {
  const readings = items.filter(({ title }) => /^(Note|Count|Weigh|Measure) /.test(title.en));
  expect(readings).not.toEqual([]);
  expect(readings.filter((item) => !item.noteRequired && !item.reading)).toEqual([]);
});

test('each client completes a coaching list for themselves', () => {
  expect(new Set(coachingLists.map((list) => list.completion))).toEqual(new Set(['everyone']));
});

test('any one person can complete a staff list', () => {
  const staffLists = lists.filter((list) => !coachingLists.includes(list));
  expect(new Set(staffLists.map((list) => list.completion))).toEqual(new Set(['anyone']));
});

test('the year end has stock count, closing and new-year lists', () => {
  expect(yearEnd.lists.map((list) => list.id)).toEqual([
    'year-end-stock-count',
    'year-end-closing',
    'year-end-new-year',
  ]);
});

test('year-end tasks are one-off', () => {
  const frequencies = yearEnd.lists.flatMap((list) => list.items.map((item) => item.frequency));
  expect(new Set(frequencies)).toEqual(new Set(['once']));
});
