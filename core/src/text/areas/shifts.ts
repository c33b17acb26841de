import type { Phrases, Refusals } from '../phrases';

export const shifts = {} satisfies Phrases;

export const shiftRefusals = {
  already_clocked_in: {
    status: 409,
    en: 'Your shift had already started.',
    tr: 'Mesainiz zaten başlamıştı.',
  },
  not_clocked_in: {
    status: 409,
    en: "Your shift hadn't started, or had already ended.",
    tr: 'Mesainiz başlamamış ya da zaten bitmişti.',
  },
  already_on_break: { status: 409, en: 'You were already on a break.', tr: 'Zaten moladaydınız.' },
  not_on_break: { status: 409, en: "You weren't on a break.", tr: 'Molada değildiniz.' },
  too_many_breaks: {
    status: 409,
    en: 'A shift can have at most 50 breaks.',
    tr: 'Bir mesaide en fazla 50 mola olabilir.',
  },
  tap_out_of_order: {
    status: 409,
    en: 'This is earlier than your last clock time. Ask your manager to correct the shift.',
    tr: 'Bu işlem son mesai kaydınızdan önceye ait. Yöneticinizden mesaiyi düzeltmesini isteyin.',
  },
  tap_too_old: {
    status: 409,
    en: 'This is over 7 days old. Ask your manager to enter the time.',
    tr: 'Bu işlem 7 günden eski. Yöneticinizden saati girmesini isteyin.',
  },
  finish_too_early: {
    status: 400,
    en: "The finish can't be before the shift's start or its last break.",
    tr: 'Bitiş, mesainin başlangıcından ya da son molasından önce olamaz.',
  },
  shift_in_future: {
    status: 400,
    en: "That time hasn't come yet.",
    tr: 'Bu saat henüz gelmedi.',
  },
  shift_ends_before_start: {
    status: 400,
    en: "A shift can't end before it starts. If it ran past midnight, change the end day.",
    tr: 'Mesai başlamadan bitemez. Gece yarısını geçtiyse bitiş gününü değiştirin.',
  },
  shift_too_long: {
    status: 400,
    en: 'A shift can be at most 48 hours long. Check its days.',
    tr: 'Bir mesai en fazla 48 saat sürebilir. Günlerini kontrol edin.',
  },
  break_outside_shift: {
    status: 400,
    en: "A break must be between the shift's start and end.",
    tr: 'Mola, mesainin başlangıcı ile bitişi arasında olmalı.',
  },
  break_ends_before_start: {
    status: 400,
    en: "A break can't end before it starts.",
    tr: 'Mola başlamadan bitemez.',
  },
  breaks_overlap: { status: 400, en: 'Two breaks overlap.', tr: 'İki mola birbiriyle çakışıyor.' },
  shifts_overlap: {
    status: 409,
    en: "These times overlap another of this person's shifts.",
    tr: 'Bu saatler, kişinin başka bir mesaisiyle çakışıyor.',
  },
  shift_changed: {
    status: 409,
    en: 'This shift changed while you were editing it. Go back and open it again.',
    tr: 'Siz düzenlerken bu mesai değişti. Geri dönüp yeniden açın.',
  },
  shift_still_open: {
    status: 409,
    en: 'This shift has no end yet. Correct it and enter one.',
    tr: 'Bu mesainin bitişi yok. Düzeltip bitiş saatini girin.',
  },
} satisfies Refusals;
