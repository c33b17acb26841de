import type { Phrases } from './phrases';

export const notes = {
  notes: { en: 'Notes', tr: 'Notlar' },
  notesHelp: { en: 'What was written on tasks', tr: 'Görevlere yazılanlar' },
  none: { en: 'No notes yet', tr: 'Henüz not yok' },
  noneHelp: {
    en: 'Notes and reasons that are left on tasks will show here.',
    tr: 'Görevlere yazılan notlar ve nedenler burada görünür.',
  },
  newNotes: { en: { one: '1 new note', other: '%{count} new notes' }, tr: '%{count} yeni not' },
  fromLastShift: { en: 'From the last shift (%{count})', tr: 'Önceki vardiyadan (%{count})' },
  lastNote: { en: 'Last note · %{name} · %{when}', tr: 'Son not · %{name} · %{when}' },
  sentBack: { en: 'Sent back', tr: 'Geri gönderildi' },
  markedMissed: { en: 'Marked as missed', tr: 'Kaçırıldı olarak işaretlendi' },
  correctedTo: { en: 'Corrected to %{value}', tr: '%{value} olarak düzeltildi' },
  reply: { en: 'Reply', tr: 'Yanıtla' },
  replyTo: { en: 'Reply: %{title}', tr: 'Yanıtla: %{title}' },
  yourReply: { en: 'Your reply', tr: 'Yanıtınız' },
  sendReply: { en: 'Send reply', tr: 'Yanıtı gönder' },
  replySaved: { en: 'Reply saved', tr: 'Yanıt kaydedildi' },
  asideUnable: { en: "%{name} couldn't do it: %{words}", tr: '%{name} yapamadı: %{words}' },
  asideBeaten: { en: '%{name} also wrote: %{words}', tr: '%{name} şunu da yazdı: %{words}' },
  asideReply: { en: '%{name} replied: %{words}', tr: '%{name} yanıtladı: %{words}' },
  asideCorrect: {
    en: '%{name} corrected it from %{value}',
    tr: '%{name} düzeltti (önceki: %{value})',
  },

  decimalSign: { en: '.', tr: ',' },
  reading: { en: 'Reading (%{unit})', tr: 'Ölçüm (%{unit})' },
  readings: { en: 'Readings', tr: 'Ölçümler' },
  changeSign: { en: 'Plus or minus', tr: 'Artı ya da eksi' },
  between: { en: '%{min} to %{max}', tr: '%{min} ile %{max} arası' },
  atLeast: { en: 'at least %{min}', tr: 'en az %{min}' },
  atMost: { en: 'at most %{max}', tr: 'en çok %{max}' },
  shouldBe: { en: 'Should be %{range}', tr: 'Olması gereken: %{range}' },
  above: { en: '%{value} is above %{limit}.', tr: '%{value}, üst sınırın (%{limit}) üzerinde.' },
  below: { en: '%{value} is below %{limit}.', tr: '%{value}, alt sınırın (%{limit}) altında.' },
  managerIsTold: { en: 'Your manager will be told.', tr: 'Yöneticinize haber verilecek.' },

  outOfRange: { en: 'Out of range', tr: 'Aralık dışında' },
  chart: {
    en: '%{count} readings, lowest %{lowest}, highest %{highest}, last %{last}',
    tr: '%{count} ölçüm, en düşük %{lowest}, en yüksek %{highest}, son %{last}',
  },
} satisfies Phrases;

export const noteRefusals = {
  reading_required: { en: 'This task needs a number.', tr: 'Bu görev için bir sayı yazın.' },
  reading_not_number: {
    en: 'That is not a number. Write it in digits, such as 4 or -18.5.',
    tr: 'Bu bir sayı değil. Rakamla yazın, örneğin 4 ya da -18,5.',
  },
  reading_ambiguous: {
    en: 'That could be two numbers. Leave out spaces and thousands signs: write 1250 or 1.25, not 1.250.',
    tr: 'Bu iki ayrı sayı olabilir. Boşluk ya da binlik ayırıcı koymayın: 1.250 değil, 1250 ya da 1,25 yazın.',
  },
  reading_too_large: {
    en: 'A reading can be at most one billion.',
    tr: 'Ölçüm en fazla bir milyar olabilir.',
  },
  reading_gone: {
    en: 'That answer has been changed or taken back since.',
    tr: 'Bu yanıt sonradan değiştirilmiş ya da geri alınmış.',
  },
  same_reading: { en: 'That is the same number.', tr: 'Bu sayı zaten kayıtlı.' },
  reply_required: { en: 'Write your reply.', tr: 'Yanıtınızı yazın.' },
  replies_closed: {
    en: 'A task takes replies for 30 days after it ends.',
    tr: 'Bir göreve, bitiminden sonra en fazla 30 gün yanıt yazılabilir.',
  },
  period_was_shared: {
    en: "This task was shared on that day, so nothing more can be written on it. Write on today's instead.",
    tr: 'Bu görev o gün ortaktı, bu yüzden üzerine artık yazılamaz. Bugünküne yazabilirsiniz.',
  },
  history_full: {
    en: "This task's history is full: it holds at most 200 steps.",
    tr: 'Bu görevin geçmişi doldu: en fazla 200 işlem tutulur.',
  },
} satisfies Phrases;
