import type { Phrases } from './phrases';

export const schedule = {
  title: { en: 'Schedule', tr: 'Vardiya planı' },
  previousWeek: { en: 'Previous week', tr: 'Önceki hafta' },
  nextWeek: { en: 'Next week', tr: 'Sonraki hafta' },
  howTo: {
    en: 'Tap a box to plan it, or a date at the top to give everyone that day off.',
    tr: 'Planlamak için bir kutuya, herkese tatil vermek için üstteki tarihe dokunun.',
  },
  empty: { en: 'Not planned', tr: 'Planlanmadı' },
  working: { en: 'Working', tr: 'Çalışıyor' },
  dayOff: { en: 'Day off', tr: 'Tatil' },
  onLeave: { en: 'On leave', tr: 'İzinli' },
  dayOffHelp: {
    en: "They get no reminders, and that day's tasks don't count as missed.",
    tr: 'Hatırlatma gitmez, o günün görevleri de kaçırılmış sayılmaz.',
  },
  dayOffForAll: { en: 'Day off for everyone', tr: 'Herkese tatil ver' },
  dayOffForAllHelp: {
    en: "Closed that day? This replaces everyone's hours. Nobody is reminded, and that day's tasks don't count as missed.",
    tr: 'O gün kapalı mısınız? Herkesin planlı saatleri silinir. Hatırlatma gitmez, o günün görevleri de kaçırılmış sayılmaz.',
  },
  start: { en: 'Start', tr: 'Başlangıç' },
  end: { en: 'End', tr: 'Bitiş' },
  overnight: { en: 'Ends next day', tr: 'Ertesi gün biter' },
  clear: { en: 'Clear this day', tr: 'Bu günü temizle' },
  fromPhone: {
    en: 'This is your week as this phone last saw it.',
    tr: 'Haftanızın bu telefondaki son halini görüyorsunuz.',
  },
  nothingPlanned: { en: 'Nothing is planned for this week', tr: 'Bu hafta için plan yok' },
  nothingPlannedHelp: {
    en: 'Your days and hours will show here once your manager sets them.',
    tr: 'Yöneticiniz planı hazırlayınca günleriniz ve saatleriniz burada görünür.',
  },
  copyLastWeek: { en: 'Copy last week', tr: 'Geçen haftayı kopyala' },
  copied: {
    en: { one: '1 day copied from last week', other: '%{count} days copied from last week' },
    tr: 'Geçen haftadan %{count} gün kopyalandı',
  },
  nothingToCopy: {
    en: 'Last week has nothing for the empty days.',
    tr: 'Boş günler için geçen haftada plan yok.',
  },
  share: { en: 'Share card', tr: 'Kartı paylaş' },
  couldNotShare: {
    en: "The card couldn't be shared. Please try again.",
    tr: 'Kart paylaşılamadı. Lütfen tekrar deneyin.',
  },
  cardTitle: { en: 'Shift plan', tr: 'Vardiya planı' },
  sameTimes: {
    en: "The end can't be the same as the start.",
    tr: 'Bitiş, başlangıçla aynı olamaz.',
  },
  hoursOrDayOff: {
    en: 'Give hours or a day off, not both.',
    tr: 'Ya saat girin ya da tatil günü seçin.',
  },
} satisfies Phrases;
