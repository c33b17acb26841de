import type { Phrases } from '../phrases';

export const library = { title: { en: 'Get Inspired', tr: 'İlham Al' } } satisfies Phrases;
