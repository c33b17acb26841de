import type { Phrases } from '../phrases';

export const announcements = { title: { en: 'Announcements', tr: 'Duyurular' } } satisfies Phrases;
