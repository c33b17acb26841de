export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A string with `%{name}` places, or two of them chosen by the `count` value. */
type Wording = string | { one: string; other: string };

/** One thing to say, in every language. A missing translation is a type error. */
export type Phrase = Record<Language, Wording>;
export type Phrases = Record<string, Phrase>;

/** Why the server may refuse a call: the error code, its HTTP status and its message. */
export type Refusals = Record<string, Phrase & { status: number }>;
