import type { Phrases } from './phrases';

export const fields = {
  required: { en: 'Fill this in.', tr: 'Bu alanı doldurun.' },
  invalid: { en: 'This is missing or not valid.', tr: 'Bu değer eksik ya da geçersiz.' },
  oneOf: { en: 'Choose one of: %{options}.', tr: 'Şunlardan birini seçin: %{options}.' },
  tooLong: { en: 'Use at most %{limit} characters.', tr: 'En fazla %{limit} karakter kullanın.' },
  tooShort: { en: 'Use at least %{limit} characters.', tr: 'En az %{limit} karakter kullanın.' },
  tooBig: { en: 'Can be at most %{limit}.', tr: 'En fazla %{limit} olabilir.' },
  tooSmall: { en: 'Must be at least %{limit}.', tr: 'En az %{limit} olmalı.' },
  brokenText: {
    en: "This holds a character that can't be saved. Type it again.",
    tr: 'Kaydedilemeyen bir karakter var. Yeniden yazın.',
  },
  day: {
    en: 'Enter a real date between 2000 and 2099, such as 2027-03-08.',
    tr: '2000 ile 2099 arasında geçerli bir tarih girin, örneğin 2027-03-08.',
  },
  time: { en: 'Enter a time such as 09:30.', tr: '09:30 gibi bir saat girin.' },
  instant: {
    en: 'Enter a date and time such as 2027-03-08T09:30:00Z.',
    tr: '2027-03-08T09:30:00Z gibi bir tarih ve saat girin.',
  },
  endBeforeStart: {
    en: "The end can't be before the start.",
    tr: 'Bitiş, başlangıçtan önce olamaz.',
  },
  rangeTooLong: { en: 'Choose at most 366 days.', tr: 'En fazla 366 gün seçin.' },
  timeZone: {
    en: 'Choose a known time zone, such as Europe/Istanbul.',
    tr: 'Europe/Istanbul gibi bilinen bir saat dilimi seçin.',
  },
  dayStart: {
    en: 'Choose a time from 00:00 to 06:00.',
    tr: '00:00 ile 06:00 arasında bir saat seçin.',
  },
  username: {
    en: 'Use 3 to 30 of a–z, 0–9, dot and underscore.',
    tr: '3–30 karakter kullanın: a–z, 0–9, nokta ve alt çizgi.',
  },
  assignees: { en: 'Choose at least one person.', tr: 'En az bir kişi seçin.' },
  weekday: { en: 'Choose a day of the week.', tr: 'Haftanın bir gününü seçin.' },
  monthDay: { en: 'Choose a day of the month.', tr: 'Ayın bir gününü seçin.' },
  dueDate: { en: 'Choose a date.', tr: 'Bir tarih seçin.' },
  completion: { en: 'Choose one of these two.', tr: 'Bu ikisinden birini seçin.' },
} satisfies Phrases;
