import { expect, test } from 'vitest';
import { LANGUAGES } from '../languages';
import { catalogue } from './catalogue';
import { SAME_FOR_CLIENTS, wordingForClients } from './clientWords';
import { translator } from './translate';

const STAFF_WORD = /\b(manager|staff|employee|team)|yönetici|personel|çalışanl|\beki[pb]|işyer/;
// A coach's workspace has none of these.
const HOURS_AREAS = ['leave', 'schedule', 'shifts'];

test.each(LANGUAGES)(
  'no %s phrase speaks to a coach’s clients of staff or a manager',
  (language) => {
    const wordings = Object.entries(catalogue)
      .filter(([area]) => !HOURS_AREAS.includes(area))
      .flatMap(([area, phrases]) =>
        Object.entries(phrases).map(([name, phrase]) => [`${area}.${name}`, phrase]),
      )
      .filter(([key]) => !SAME_FOR_CLIENTS.includes(key))
      .map(([key, phrase]) => [key, JSON.stringify(wordingForClients(key, phrase, language))]);

    const wrong = wordings.filter(([, text]) =>
      STAFF_WORD.test(text.replace(/%\{\w+\}/g, '').toLocaleLowerCase(language)),
    );

    expect(wrong, 'Add the word or the phrase to clientWords.ts').toEqual([]);
  },
);

test.each([
  ['en', 'Your coach knows the one you have now.'],
  ['tr', 'Koçunuz şimdiki şifrenizi biliyor.'],
])('in %s a client reads of their coach', (language, words) => {
  expect(translator(language, true)('accounts.ownPasswordHelp')).toBe(words);
});

test('what a user typed keeps its own words', () => {
  expect(translator('en', true)('members.added', { name: 'Staff manager' })).toBe(
    'Staff manager has been added.',
  );
});
