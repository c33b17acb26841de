import type { Phrases, Refusals } from '../phrases';

export const reports = {
  title: { en: 'Reports', tr: 'Raporlar' },
  tasks: { en: 'Task report', tr: 'Görev raporu' },
  time: { en: 'Time report', tr: 'Mesai raporu' },
  dates: { en: 'Dates', tr: 'Tarihler' },
  today: { en: 'Today', tr: 'Bugün' },
  yesterday: { en: 'Yesterday', tr: 'Dün' },
  thisWeek: { en: 'This week', tr: 'Bu hafta' },
  lastWeek: { en: 'Last week', tr: 'Geçen hafta' },
  thisMonth: { en: 'This month', tr: 'Bu ay' },
  lastMonth: { en: 'Last month', tr: 'Geçen ay' },
  custom: { en: 'Other dates', tr: 'Başka tarihler' },
  from: { en: 'First day', tr: 'İlk gün' },
  to: { en: 'Last day', tr: 'Son gün' },
  show: { en: 'Show these days', tr: 'Bu günleri göster' },
  changeDates: { en: 'Change the dates', tr: 'Tarihleri değiştir' },
  sharePdf: { en: 'Share PDF', tr: 'PDF paylaş' },
  preparingPdf: { en: 'Preparing the PDF…', tr: 'PDF hazırlanıyor…' },
  pdfFailed: {
    en: "The PDF couldn't be made. Please try again.",
    tr: 'PDF oluşturulamadı. Lütfen tekrar deneyin.',
  },
  people: { en: 'People', tr: 'Kişiler' },
  taskLines: { en: 'Tasks and notes', tr: 'Görevler ve notlar' },
  timeLines: { en: 'Day by day', tr: 'Gün gün' },
  day: { en: 'Day', tr: 'Gün' },
  note: { en: 'Note', tr: 'Not' },
  tickedBy: { en: 'ticked by %{name}', tr: '%{name} işaretledi' },
  percent: { en: '%{percent}%', tr: '%%{percent}' },
  sharedCountOnce: {
    en: 'A shared task that nobody did shows for each of its people, and once in the totals.',
    tr: 'Kimsenin yapmadığı ortak bir görev her sorumlusunda görünür, toplamda ise bir kez sayılır.',
  },
  noTasks: { en: 'No tasks were due on these days', tr: 'Bu tarihlerde görev yok' },
  emptyHelp: {
    en: 'Try other dates or another person.',
    tr: 'Başka tarihler ya da başka bir kişi seçin.',
  },
  inAndOut: { en: 'In and out', tr: 'Giriş ve çıkış' },
  lateStarts: { en: 'Late starts', tr: 'Geç giriş' },
  earlyFinishes: { en: 'Early finishes', tr: 'Erken çıkış' },
  hoursByDay: { en: 'Hours by day', tr: 'Günlere göre saat' },
  hoursByWeek: { en: 'Hours by week', tr: 'Haftalara göre saat' },
  hoursByMonth: { en: 'Hours by month', tr: 'Aylara göre saat' },
  hoursByQuarter: { en: 'Hours by quarter', tr: 'Çeyreklere göre saat' },
  decimalMark: { en: '.', tr: ',' },
} satisfies Phrases;

export const reportRefusals = {
  too_many_shifts: {
    status: 413,
    en: 'A time report can hold at most 100,000 shifts. Choose fewer days or one person.',
    tr: 'Bir mesai raporunda en fazla 100.000 vardiya olabilir. Daha az gün ya da tek bir kişi seçin.',
  },
  too_many_lines: {
    status: 413,
    en: 'A report or its PDF can list at most 10,000 lines. Choose fewer days, or one person.',
    tr: 'Rapor ve PDF en fazla 10.000 satır listeleyebilir. Daha az gün ya da tek bir kişi seçin.',
  },
} satisfies Refusals;
