import type { Phrases } from './phrases';

export const announcements = {
  title: { en: 'Announcements', tr: 'Duyurular' },
  announcement: { en: 'Announcement', tr: 'Duyuru' },
  new: { en: 'New announcement', tr: 'Yeni duyuru' },
  body: { en: 'What should everyone know?', tr: 'Ne duyurmak istiyorsunuz?' },
  bodyExample: {
    en: 'Such as “We open at 10:00 on Sunday”',
    tr: 'Örneğin “Pazar günü bir saat geç açıyoruz”',
  },
  length: { en: '%{length} of %{limit} characters', tr: '%{length}/%{limit} karakter' },
  sendHelp: {
    en: 'It goes to everyone in %{workspace}. You can withdraw it, but not change it.',
    tr: '%{workspace} ekibindeki herkese gider. Geri çekilebilir, ama değiştirilemez.',
  },
  send: { en: 'Send to everyone', tr: 'Herkese gönder' },
  sent: { en: 'Announcement sent', tr: 'Duyuru gönderildi' },
  withdraw: { en: 'Withdraw', tr: 'Geri çek' },
  withdrawTitle: { en: 'Withdraw this announcement?', tr: 'Duyuru geri çekilsin mi?' },
  withdrawHelp: {
    en: "It leaves everyone's Home, list and inbox. Some may have seen it already.",
    tr: 'Herkesin ana sayfasından, listesinden ve gelen kutusundan kalkar. Şimdiye kadar görenler olabilir.',
  },
  withdrawYes: { en: 'Yes, withdraw', tr: 'Evet, geri çek' },
  withdrawn: { en: 'Announcement withdrawn', tr: 'Duyuru geri çekildi' },
  empty: { en: 'No announcements yet', tr: 'Henüz duyuru yok' },
  emptyManagerHelp: {
    en: 'Tell everyone at once, and see who has read it.',
    tr: 'Herkese tek seferde haber verin, kimin okuduğunu görün.',
  },
  emptyEmployeeHelp: {
    en: 'News from your manager will show here and on Home.',
    tr: 'Yöneticinizin duyuruları burada ve ana sayfada görünür.',
  },
  unread: { en: 'New', tr: 'Yeni' },
  moreUnread: {
    en: { one: '1 more unread announcement', other: '%{count} more unread announcements' },
    tr: '%{count} okunmamış duyuru daha',
  },
  readCount: {
    en: 'Read %{readCount}/%{audienceCount}',
    tr: '%{readCount}/%{audienceCount} okudu',
  },
  readers: { en: 'Read by', tr: 'Okuyanlar' },
  nonReaders: { en: 'Not read yet', tr: 'Henüz okumayanlar' },
  noAudience: {
    en: 'Nobody else in the team has received this.',
    tr: 'Ekipte bu duyuruyu alan başka kimse yok.',
  },
  messageTitle: {
    en: '%{workspace}: announcement from %{name}',
    tr: '%{workspace}: %{name} bir duyuru paylaştı',
  },
} satisfies Phrases;
