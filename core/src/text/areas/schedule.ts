import type { Phrases } from '../phrases';

export const schedule = { title: { en: 'Schedule', tr: 'Vardiya planı' } } satisfies Phrases;
