import type { Phrases } from '../phrases';

export const schedule = {
  title: { en: 'Schedule', tr: 'Vardiya planı' },
  sameTimes: {
    en: "The end can't be the same as the start.",
    tr: 'Bitiş, başlangıçla aynı olamaz.',
  },
  hoursOrDayOff: {
    en: 'Give hours or a day off, not both.',
    tr: 'Ya saat girin ya da tatil günü seçin.',
  },
} satisfies Phrases;
