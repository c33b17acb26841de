import type { Phrases, Refusals } from '../phrases';

export const reports = { title: { en: 'Reports', tr: 'Raporlar' } } satisfies Phrases;

export const reportRefusals = {} satisfies Refusals;
