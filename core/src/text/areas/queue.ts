import type { Phrases } from './phrases';

export const queue = {
  pending: { en: 'Waiting to send', tr: 'Gönderilmeyi bekliyor' },
  offline: {
    en: 'No connection. Ticks and clock taps are kept and sent later.',
    tr: 'Bağlantı yok. Görev ve mesai kayıtlarınız internet gelince gönderilir.',
  },
  offlineWaiting: {
    en: {
      one: 'No connection. 1 thing is waiting to be sent.',
      other: 'No connection. %{count} things are waiting to be sent.',
    },
    tr: 'Bağlantı yok. %{count} işlem gönderilmeyi bekliyor.',
  },
  waiting: {
    en: { one: '1 thing is waiting to be sent.', other: '%{count} things are waiting to be sent.' },
    tr: '%{count} işlem gönderilmeyi bekliyor.',
  },
  notSent: { en: 'Not sent', tr: 'Gönderilemeyenler' },
  notSentCount: {
    en: { one: '1 thing was not sent', other: '%{count} things were not sent' },
    tr: '%{count} işlem gönderilemedi',
  },
  allSent: { en: 'Nothing is stuck', tr: 'Takılan işlem yok' },
  allSentHelp: {
    en: "Anything that couldn't be saved would show here, with the reason.",
    tr: 'Kaydedilemeyen bir işlem olursa nedeniyle birlikte burada görünür.',
  },
  sendAsReply: { en: 'Send as a reply', tr: 'Yanıt olarak gönder' },
  dismiss: { en: 'Dismiss', tr: 'Kaldır' },
  couldNotStore: {
    en: "That wasn't saved: this phone's storage may be full. Free some space and try again.",
    tr: 'Kaydedilemedi: telefonun hafızası dolu olabilir. Yer açıp tekrar deneyin.',
  },
  couldNotKeepCopy: {
    en: "Couldn't keep a copy on this phone: its storage may be full.",
    tr: 'Bu telefona kopya kaydedilemedi: hafıza dolu olabilir.',
  },
  noteKept: { en: 'Your note is kept in its history.', tr: 'Notunuz görevin geçmişinde saklandı.' },
  noteNotLost: { en: 'Your note is kept.', tr: 'Notunuz saklandı.' },
  sentBackSince: {
    en: 'It was sent back after you answered, so it is open again.',
    tr: 'Siz yanıtladıktan sonra geri gönderildi, yeniden açık.',
  },
  answeredSince: {
    en: 'It was answered again after you sent it back, and that answer stands.',
    tr: 'Siz geri gönderdikten sonra yeniden yanıtlandı; o yanıt geçerli.',
  },
  reply: { en: 'Reply: %{title}', tr: 'Yanıt: %{title}' },
  complete: { en: 'Tick: %{title}', tr: 'İşaretleme: %{title}' },
  unable: { en: "Couldn't do: %{title}", tr: 'Yapılamadı: %{title}' },
  note: { en: 'Note: %{title}', tr: 'Not: %{title}' },
  undo: { en: 'Undo: %{title}', tr: 'Geri alma: %{title}' },
  'send-back': { en: 'Send back: %{title}', tr: 'Geri gönderme: %{title}' },
  correct: { en: 'Correction: %{title}', tr: 'Düzeltme: %{title}' },
  snooze: { en: 'Remind me in 30 minutes', tr: '30 dakika sonra hatırlat' },
  'clock-in': { en: 'Start of shift', tr: 'Mesai başlangıcı' },
  'break/start': { en: 'Start of break', tr: 'Mola başlangıcı' },
  'break/end': { en: 'End of break', tr: 'Mola bitişi' },
  'clock-out': { en: 'End of shift', tr: 'Mesai bitişi' },
  finishTime: { en: 'Finish time: %{time}', tr: 'Bitiş saati: %{time}' },
} satisfies Phrases;
