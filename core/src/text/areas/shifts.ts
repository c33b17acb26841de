import type { Phrases } from './phrases';

export const shifts = {
  working: { en: 'Working', tr: 'Çalışıyor' },
  onBreak: { en: 'On break', tr: 'Molada' },
  finished: { en: 'Finished', tr: 'Mesai bitti' },
  onLeave: { en: 'On leave', tr: 'İzinli' },
  notStarted: { en: 'Not started', tr: 'Başlamadı' },
  needsReview: { en: 'Needs review', tr: 'Kontrol bekliyor' },
  corrected: { en: 'Corrected', tr: 'Düzeltildi' },
  late: { en: '%{duration} late', tr: '%{duration} geç başladı' },
  notInYet: { en: 'Not in yet', tr: 'Henüz gelmedi' },
  early: { en: 'Left %{duration} early', tr: '%{duration} erken çıktı' },
  breakSince: { en: 'Since %{time}', tr: 'Molaya çıkış: %{time}' },
  since: { en: 'Since %{time}', tr: 'Başlangıç: %{time}' },
  backSince: { en: 'Back since %{time}', tr: 'Dönüş: %{time}' },
  worked: { en: 'Worked', tr: 'Çalışma' },
  breaks: { en: 'Breaks', tr: 'Molalar' },
  breakLength: { en: '%{duration} break', tr: '%{duration} mola' },

  start: { en: 'Start', tr: 'Mesaiye başla' },
  startOwn: { en: 'Start my shift', tr: 'Mesaimi başlat' },
  break: { en: 'Break', tr: 'Mola' },
  endBreak: { en: 'End break', tr: 'Molayı bitir' },
  end: { en: 'End', tr: 'Mesaiyi bitir' },
  endInShort: { en: 'End', tr: 'Bitir' },
  whenFinished: { en: 'When did you finish?', tr: 'Mesainiz kaçta bitti?' },
  forgotten: {
    en: 'You started on %{day} at %{time} and never tapped End.',
    tr: 'Mesainiz %{day} günü başladı (%{time}), ama bitirilmedi.',
  },
  toReview: {
    en: { one: '1 shift needs review', other: '%{count} shifts need review' },
    tr: '%{count} mesai kontrol bekliyor',
  },
  overlapsOtherBranch: {
    en: 'Part of this time is also recorded in another workspace.',
    tr: 'Bu sürenin bir kısmı başka bir işyerinde de kayıtlı.',
  },
  clockedInElsewhere: {
    en: 'You are still clocked in at %{workspaces}.',
    tr: 'Şurada mesainiz hâlâ açık: %{workspaces}.',
  },
  breakRanOn: {
    en: 'Your break was still running, so %{duration} count as break. If you worked then, tell your manager.',
    tr: 'Molanız açık kaldığı için %{duration} mola sayıldı. O sırada çalıştıysanız yöneticinize söyleyin.',
  },
  ranOvernight: {
    en: 'Your clock has been running since %{time}.',
    tr: 'Mesainiz hâlâ açık. Başlangıç: %{time}.',
  },
  overrun: {
    en: 'Your scheduled hours ended over 4 hours ago (%{time}).',
    tr: 'Vardiyanız biteli 4 saatten fazla oldu (%{time}).',
  },
  now: { en: 'Now', tr: 'Şimdi' },
  unendedToday: { en: "Didn't end today's shift", tr: 'Bugünkü mesaisini bitirmedi' },
  unendedYesterday: { en: "Didn't end yesterday's shift", tr: 'Dünkü mesaisini bitirmedi' },
  unendedOn: { en: "Didn't end the shift of %{day}", tr: '%{day} mesaisini bitirmedi' },
  enterFinish: { en: 'Enter the finish time', tr: 'Bitiş saatini gir' },
  finishTime: { en: 'Finish time', tr: 'Bitiş saati' },
  finishHelp: { en: 'Your manager will check it.', tr: 'Yöneticiniz bu saati kontrol edecek.' },

  board: { en: 'Who is at work', tr: 'Kimler işte' },
  boardEmpty: { en: 'Nobody is here yet', tr: 'Henüz kimse yok' },
  boardEmptyHelp: {
    en: 'People you add show here as working, on break or on leave.',
    tr: 'Eklediğiniz kişilerden kim çalışıyor, kim molada, kim izinli, burada görünür.',
  },
  groupEmpty: { en: 'Nobody right now', tr: 'Şu anda kimse yok' },
  seeAll: { en: 'See all %{count}', tr: 'Tümünü gör (%{count})' },
  dueAt: { en: 'Due at %{time}', tr: 'Vardiya: %{time}' },
  workedFor: { en: '%{duration} worked', tr: '%{duration} çalıştı' },
  openTasks: {
    en: { one: '1 open task', other: '%{count} open tasks' },
    tr: '%{count} açık görev',
  },

  hours: { en: 'Hours', tr: 'Çalışma saatleri' },
  dayCount: { en: { one: '1 day', other: '%{count} days' }, tr: '%{count} gün' },
  addedAtEnd: {
    en: 'The running shift is added when it ends.',
    tr: 'Süren mesai, bitince toplama eklenir.',
  },
  stillRunning: { en: 'Still running', tr: 'Sürüyor' },
  runningRemark: {
    en: {
      one: '1 shift is still running, and is added when it ends.',
      other: '%{count} shifts are still running, and are added when they end.',
    },
    tr: 'Süren %{count} mesai, bitince toplama eklenir.',
  },
  leaveRemark: {
    en: 'Leave is counted in calendar days.',
    tr: 'İzinler takvim günü olarak sayılır.',
  },
  absence: {
    en: 'Not worked (scheduled %{start}–%{end})',
    tr: 'Gelmedi (vardiya %{start}–%{end})',
  },
  absentDays: { en: 'Not worked', tr: 'Gelmedi' },
  leftOut: {
    en: 'A shift that needs review is left out of the hours until a manager has checked it.',
    tr: 'Kontrol bekleyen mesai, bir yönetici bakana kadar toplamlara katılmaz.',
  },
  allReviewed: { en: 'Nothing needs review', tr: 'Kontrol bekleyen mesai yok' },
  allReviewedHelp: {
    en: 'If someone forgets to end a shift, it shows here.',
    tr: 'Bitirilmesi unutulan bir mesai olursa burada görünür.',
  },
  noShifts: { en: 'No shifts on these days', tr: 'Bu günlerde mesai yok' },
  noShiftsHelp: {
    en: 'Hours show here after a tap on Start, on the Home screen.',
    tr: 'Ana sayfadan mesaiye başlanınca saatler burada görünür.',
  },

  shift: { en: 'Shift', tr: 'Mesai' },
  confirm: { en: 'Confirm these times', tr: 'Saatleri onayla' },
  correct: { en: 'Correct the shift', tr: 'Mesaiyi düzelt' },
  add: { en: 'Add a shift', tr: 'Mesai ekle' },
  started: { en: 'Started', tr: 'Başlangıç' },
  ended: { en: 'Ended', tr: 'Bitiş' },
  notEnded: { en: 'Not ended', tr: 'Bitirilmedi' },
  changes: { en: 'Changes', tr: 'Değişiklikler' },
  correctedBy: { en: 'Corrected by %{name}', tr: 'Düzelten: %{name}' },
  addedBy: { en: 'Added by %{name}', tr: 'Ekleyen: %{name}' },
  formerManager: { en: 'a former manager', tr: 'eski bir yönetici' },
  before: { en: 'Before: %{times}', tr: 'Önceki hali: %{times}' },
  startDay: { en: 'Start day', tr: 'Başlangıç günü' },
  startTime: { en: 'Start time', tr: 'Başlangıç saati' },
  endDay: { en: 'End day', tr: 'Bitiş günü' },
  endTime: { en: 'End time', tr: 'Bitiş saati' },
  theyWorked: { en: 'They worked: add the shift', tr: 'Çalıştı: mesaiyi ekle' },
  length: { en: '%{duration} from start to end.', tr: 'Başlangıçtan bitişe %{duration}.' },
  breakStart: { en: 'Break %{number} start', tr: '%{number}. mola başı' },
  breakEnd: { en: 'Break %{number} end', tr: '%{number}. mola sonu' },
  addBreak: { en: 'Add a break', tr: 'Mola ekle' },
  removeBreak: { en: 'Remove break %{number}', tr: '%{number}. molayı kaldır' },
  reason: { en: 'Reason', tr: 'Neden' },
  reasonHelp: {
    en: 'The person whose shift it is can read this.',
    tr: 'Çalışan da bunu görür.',
  },
  void: { en: 'Void the shift', tr: 'Mesaiyi geçersiz say' },
  voidTitle: { en: 'Void this shift?', tr: 'Mesai geçersiz sayılsın mı?' },
  voidHelp: {
    en: "It will count nowhere, and this can't be undone. Its times stay on record.",
    tr: 'Hiçbir toplama katılmaz ve bu işlem geri alınamaz. Saatleri kayıtta kalır.',
  },
  voided: { en: 'Voided', tr: 'Geçersiz' },
  voidedBy: { en: 'Voided by %{name}', tr: 'Geçersiz sayan: %{name}' },
  endUnknown: {
    en: 'No End has arrived for this shift, so it stops at its last tap.',
    tr: 'Bu mesainin bitişi gelmedi; son işlemde bitmiş görünüyor.',
  },

  addedTitle: {
    en: '%{workspace}: a shift was added for you',
    tr: '%{workspace}: adınıza mesai eklendi',
  },
  correctedTitle: {
    en: '%{workspace}: your shift was corrected',
    tr: '%{workspace}: mesainiz düzeltildi',
  },
  voidedTitle: {
    en: '%{workspace}: your shift was voided',
    tr: '%{workspace}: mesainiz geçersiz sayıldı',
  },
  strayTitle: {
    en: "%{workspace}: check %{name}'s hours",
    tr: '%{workspace}: %{name} için mesaiyi kontrol edin',
  },
  stray: {
    en: "%{tap} on %{day} at %{time}. This couldn't be added to their shifts, so it isn't counted.",
    tr: '%{tap}: %{day}, %{time}. Bu işlem mesailerine eklenemedi, bu yüzden sayılmadı.',
  },
  'clock-in': { en: 'Started work', tr: 'Mesaiye başladı' },
  'break/start': { en: 'Began a break', tr: 'Molaya çıktı' },
  'break/end': { en: 'Ended a break', tr: 'Moladan döndü' },
  'clock-out': { en: 'Finished work', tr: 'Mesaiyi bitirdi' },

  choosePerson: { en: 'Choose a person.', tr: 'Bir kişi seçin.' },
} satisfies Phrases;

export const shiftRefusals = {
  already_clocked_in: { en: 'Your shift had already started.', tr: 'Mesainiz zaten başlamıştı.' },
  not_clocked_in: {
    en: "Your shift hadn't started, or had already ended.",
    tr: 'Mesainiz başlamamış ya da zaten bitmişti.',
  },
  already_on_break: { en: 'You were already on a break.', tr: 'Zaten moladaydınız.' },
  not_on_break: { en: "You weren't on a break.", tr: 'Molada değildiniz.' },
  too_many_breaks: {
    en: 'A shift can have at most 50 breaks.',
    tr: 'Bir mesaide en fazla 50 mola olabilir.',
  },
  tap_out_of_order: {
    en: "This doesn't fit your other clock times, so its time was sent to the managers.",
    tr: 'Bu işlem diğer mesai kayıtlarınızla uyuşmuyor. Saati yöneticilere iletildi.',
  },
  tap_too_old: {
    en: 'This is over 7 days old, so its time was sent to the managers.',
    tr: 'Bu işlem 7 günden eski. Saati yöneticilere iletildi.',
  },
  no_time_clock: { en: 'This workspace has no time clock.', tr: 'Burada mesai takibi yapılmıyor.' },
  shift_needs_end: { en: 'Enter when this shift ended.', tr: 'Mesainin bitiş saatini girin.' },
  finish_too_early: {
    en: "The finish can't be before the shift's start or its last break.",
    tr: 'Bitiş, mesainin başlangıcından ya da son molasından önce olamaz.',
  },
  shift_in_future: { en: "That time hasn't come yet.", tr: 'Bu saat henüz gelmedi.' },
  shift_ends_before_start: {
    en: "A shift can't end before it starts. If it ran past midnight, change the end day.",
    tr: 'Mesai başlamadan bitemez. Gece yarısını geçtiyse bitiş gününü değiştirin.',
  },
  shift_too_long: {
    en: 'A shift can be at most 48 hours long. Check its days.',
    tr: 'Bir mesai en fazla 48 saat sürebilir. Günlerini kontrol edin.',
  },
  break_outside_shift: {
    en: "A break must be between the shift's start and end.",
    tr: 'Mola, mesainin başlangıcı ile bitişi arasında olmalı.',
  },
  break_ends_before_start: {
    en: "A break can't end before it starts.",
    tr: 'Mola başlamadan bitemez.',
  },
  breaks_overlap: { en: 'Two breaks overlap.', tr: 'İki mola birbiriyle çakışıyor.' },
  shifts_overlap: {
    en: "These times overlap another of this person's shifts.",
    tr: 'Bu saatler, kişinin başka bir mesaisiyle çakışıyor.',
  },
  shift_changed: {
    en: 'This shift changed while you were editing it. Go back and open it again.',
    tr: 'Siz düzenlerken bu mesai değişti. Geri dönüp yeniden açın.',
  },
  shift_still_open: {
    en: 'This shift has no end yet. Correct it and enter one.',
    tr: 'Bu mesainin bitişi yok. Düzeltip bitiş saatini girin.',
  },
} satisfies Phrases;
