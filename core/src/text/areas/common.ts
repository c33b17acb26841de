import type { Phrases } from './phrases';

export const common = {
  appName: { en: 'Tıkır', tr: 'Tıkır' },
  save: { en: 'Save', tr: 'Kaydet' },
  saved: { en: 'Saved', tr: 'Kaydedildi' },
  cancel: { en: 'Cancel', tr: 'Vazgeç' },
  close: { en: 'Close', tr: 'Kapat' },
  back: { en: 'Back', tr: 'Geri' },
  ok: { en: 'OK', tr: 'Tamam' },
  delete: { en: 'Delete', tr: 'Sil' },
  search: { en: 'Search', tr: 'Ara' },
  clear: { en: 'Clear', tr: 'Temizle' },
  copied: {
    en: 'Copied. Paste it into a message.',
    tr: 'Kopyalandı. Bir mesaja yapıştırabilirsiniz.',
  },
  couldNotCopy: {
    en: "This browser didn't allow copying.",
    tr: 'Tarayıcı kopyalamaya izin vermedi.',
  },
  choose: { en: 'Choose', tr: 'Seçin' },
  everyone: { en: 'Everyone', tr: 'Herkes' },
  person: { en: 'Person', tr: 'Kişi' },
  loading: { en: 'Loading', tr: 'Yükleniyor' },
  tryAgain: { en: 'Try again', tr: 'Tekrar dene' },
  couldNotLoad: { en: "Couldn't load this", tr: 'Yüklenemedi' },
  noConnection: { en: 'No connection', tr: 'Bağlantı yok' },
  needsNetwork: {
    en: 'This needs the internet. Check your connection and try again.',
    tr: 'Bunun için internet gerekiyor. Bağlantınızı kontrol edip tekrar deneyin.',
  },
  noMatches: { en: 'Nothing found', tr: 'Sonuç yok' },
  noMatchesHelp: { en: 'Try another search.', tr: 'Başka bir arama deneyin.' },
  crashed: { en: 'Something went wrong', tr: 'Bir şeyler ters gitti' },
  crashedHelp: {
    en: 'Your ticks and clock times are safe.',
    tr: 'İşaretlediğiniz görevler ve mesai kayıtlarınız güvende.',
  },
  backToHome: { en: 'Back to Home', tr: 'Ana sayfaya dön' },
  discardTitle: { en: 'Leave without saving?', tr: 'Kaydetmeden çıkılsın mı?' },
  discardHelp: { en: 'What you entered will be lost.', tr: 'Girdiğiniz bilgiler silinecek.' },
  discard: { en: "Don't save", tr: 'Kaydetmeden çık' },
  showPassword: { en: 'Show password', tr: 'Şifreyi göster' },
  hidePassword: { en: 'Hide password', tr: 'Şifreyi gizle' },
  weekdays: {
    en: 'Monday,Tuesday,Wednesday,Thursday,Friday,Saturday,Sunday',
    tr: 'Pazartesi,Salı,Çarşamba,Perşembe,Cuma,Cumartesi,Pazar',
  },
  shortWeekdays: { en: 'Mon,Tue,Wed,Thu,Fri,Sat,Sun', tr: 'Pzt,Sal,Çar,Per,Cum,Cmt,Paz' },
  months: {
    en: 'January,February,March,April,May,June,July,August,September,October,November,December',
    tr: 'Ocak,Şubat,Mart,Nisan,Mayıs,Haziran,Temmuz,Ağustos,Eylül,Ekim,Kasım,Aralık',
  },
  dayWithWeekday: { en: '%{weekday} %{day}', tr: '%{day} %{weekday}' },
  today: { en: 'Today', tr: 'Bugün' },
  todayInSentence: { en: 'today', tr: 'bugün' },
  tomorrowInSentence: { en: 'tomorrow', tr: 'yarın' },
  yesterdayInSentence: { en: 'yesterday', tr: 'dün' },
  minutes: { en: '%{minutes} min', tr: '%{minutes} dk' },
  hours: { en: '%{hours} h', tr: '%{hours} sa' },
  hoursAndMinutes: { en: '%{hours} h %{minutes} min', tr: '%{hours} sa %{minutes} dk' },
  and: { en: '%{first} and %{last}', tr: '%{first} ve %{last}' },
  more: { en: '%{count} more', tr: '%{count} kişi daha' },
  sentLater: { en: 'sent later', tr: 'sonradan gönderildi' },
} satisfies Phrases;

export const commonRefusals = {
  bad_input: {
    en: 'Please check what you entered.',
    tr: 'Lütfen girdiğiniz bilgileri kontrol edin.',
  },
  unreadable_request: {
    en: 'The request could not be read. Send a JSON object.',
    tr: 'İstek okunamadı. Bir JSON nesnesi gönderin.',
  },
  not_found: { en: "This isn't here any more.", tr: 'Bu kayıt artık yok.' },
  too_large: { en: 'A request can be at most 256 KB.', tr: 'Bir istek en fazla 256 KB olabilir.' },
  server_error: {
    en: 'Something went wrong on our side. Please try again.',
    tr: 'Bizim tarafımızda bir sorun oldu. Lütfen tekrar deneyin.',
  },
  unavailable: {
    en: 'Tıkır is not available right now. Please try again shortly.',
    tr: 'Tıkır şu anda yanıt veremiyor. Lütfen biraz sonra tekrar deneyin.',
  },
} satisfies Phrases;
