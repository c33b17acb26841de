import { I18n } from 'i18n-js';
import type { Language } from '../languages';
import type { Phrase, Phrases } from './areas/phrases';
import { catalogue, type TextKey } from './catalogue';
import { wordingForClients } from './clientWords';

export type { TextKey };
export type TextValues = Record<string, string | number>;
export type Translate = (key: TextKey, values?: TextValues) => string;

type Choose = (key: TextKey, phrase: Phrase, language: Language) => Phrase[Language];

function wordsIn(language: Language, choose: Choose): Record<string, unknown> {
  const pick = (area: string, phrases: Phrases): Record<string, unknown> =>
    Object.fromEntries(
      Object.entries(phrases).map(([name, phrase]) => [
        name,
        choose(`${area}.${name}` as TextKey, phrase, language),
      ]),
    );
  return Object.fromEntries(
    Object.entries(catalogue).map(([area, all]) => [area, pick(area, all)]),
  );
}

function createI18n(choose: Choose): I18n {
  const i18n = new I18n({ en: wordsIn('en', choose), tr: wordsIn('tr', choose) });
  // One pass, so that a title holding "%{name}" is not itself filled in, as the default would do.
  i18n.interpolate = (_i18n, message, values): string =>
    message.replace(/%\{(\w+)\}/g, (_place, name: string) => String(values[name]));
  return i18n;
}

const staffI18n = createI18n((_key, phrase, language) => phrase[language]);
// Made on first use, since it reads every word and most phones never need it.
let clientI18n: I18n | undefined;

/** With `forClients`, it speaks of a coach and clients rather than a manager and staff. */
export function translator(language: Language, forClients = false): Translate {
  const i18n = forClients ? (clientI18n ??= createI18n(wordingForClients)) : staffI18n;
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
