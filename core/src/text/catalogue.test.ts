import { expect, test } from 'vitest';
import { catalogue } from './catalogue';
import { translator } from './translate';

const placesIn = (wording) => [...new Set(JSON.stringify(wording).match(/%\{\w+\}/g))].sort();

test('each phrase has the same places to fill in both languages', () => {
  const phrases = Object.values(catalogue).flatMap((area) => Object.entries(area));

  const uneven = phrases.filter(([, { en, tr }]) => placesIn(en).join() !== placesIn(tr).join());

  expect(uneven).toEqual([]);
});

test('what a user typed is never filled in itself', () => {
  const words = translator('en')('notes.asideReply', { name: '%{words} $&', words: 'Done.' });

  expect(words).toBe('%{words} $& replied: Done.');
});
