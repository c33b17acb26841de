import { I18n } from 'i18n-js';
import { catalogue } from './catalogue';
import type { Language, Phrases } from './phrases';

type Catalogue = typeof catalogue;

/** An area and one of its phrases, such as `tasks.overdue`. */
export type TextKey = {
  [Area in keyof Catalogue]: `${Area}.${keyof Catalogue[Area] & string}`;
}[keyof Catalogue];

export type TextValues = Record<string, string | number>;
export type Translate = (key: TextKey, values?: TextValues) => string;

function wordsIn(language: Language): Record<string, unknown> {
  const pick = (phrases: Phrases): Record<string, unknown> =>
    Object.fromEntries(Object.entries(phrases).map(([name, phrase]) => [name, phrase[language]]));
  return Object.fromEntries(Object.entries(catalogue).map(([area, all]) => [area, pick(all)]));
}

const i18n = new I18n({ en: wordsIn('en'), tr: wordsIn('tr') });

// One pass, so that a title holding "%{name}" is not itself filled in, as the default would do.
i18n.interpolate = (_i18n, message, values): string =>
  message.replace(/%\{(\w+)\}/g, (_place, name: string) => String(values[name]));

export function translator(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
