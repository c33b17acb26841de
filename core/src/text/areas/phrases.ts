import type { Language } from '../../languages';

/** A string with `%{name}` places, or two of them chosen by the `count` value. */
type Wording = string | { one: string; other: string };

/** One thing to say, in every language. A missing translation is a type error. */
export type Phrase = Record<Language, Wording>;
export type Phrases = Record<string, Phrase>;
