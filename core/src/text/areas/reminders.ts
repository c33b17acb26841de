import type { Phrases } from './phrases';

export const reminders = {
  reminders: { en: 'Reminders', tr: 'Hatırlatmalar' },
  reminder: { en: 'Reminder', tr: 'Hatırlatma' },
  settingsHelp: {
    en: 'Check that they reach this phone',
    tr: 'Bu telefona ulaştığından emin olun',
  },
  inbox: { en: 'Inbox', tr: 'Gelen kutusu' },
  inboxUnread: { en: 'Inbox, %{count} unread', tr: 'Gelen kutusu, %{count} okunmamış' },
  unread: { en: 'New', tr: 'Yeni' },
  inboxEmpty: { en: 'No messages', tr: 'Mesaj yok' },
  inboxEmptyHelp: {
    en: 'Reminders and news from work will show here.',
    tr: 'Hatırlatmalar ve işle ilgili haberler burada görünür.',
  },
  reminderFrom: { en: 'Reminder from %{name}', tr: '%{name} hatırlatıyor' },
  followUp: { en: 'Not done after the reminder', tr: 'Hatırlatmadan sonra da yapılmayanlar' },
  putRight: { en: 'Put right since', tr: 'Sonradan düzeltildi' },
  followUpSettled: { en: 'Answered after all', tr: 'Sonradan yanıtlandı' },
  showAll: { en: 'Show all %{count}', tr: 'Hepsini göster (%{count})' },
  gone: { en: 'Nothing left to do here', tr: 'Burada yapılacak bir şey kalmadı' },
  goneHelp: {
    en: "This reminder's tasks have ended or were removed.",
    tr: 'Bu hatırlatmadaki görevlerin süresi doldu ya da görevler kaldırıldı.',
  },
  seeToday: { en: "See today's tasks", tr: 'Bugünün görevlerine bak' },
  snoozed: { en: "We'll remind you in 30 minutes.", tr: '30 dakika sonra yeniden hatırlatacağız.' },
  summary: { en: "Today's summary", tr: 'Günün özeti' },
  nothingDue: { en: 'Nothing is due today.', tr: 'Bugün yapılacak görev yok.' },
  offShift: { en: 'Not on shift now', tr: 'Şu anda vardiyada değil' },
  openCount: { en: '%{count} open', tr: '%{count} açık' },
  remindNow: { en: 'Remind now', tr: 'Şimdi hatırlat' },
  remindedNow: { en: '%{name} was reminded.', tr: '%{name} için hatırlatma gönderildi.' },
  remindedInApp: {
    en: '%{name} will see it when they next open Tıkır.',
    tr: '%{name} hatırlatmayı uygulamayı açınca görecek.',
  },
  askTitle: { en: 'Turn on reminders', tr: 'Hatırlatmaları açın' },
  askWhy: {
    en: 'Tıkır rings only when a task of yours is still open at its reminder time.',
    tr: 'Tıkır yalnızca, hatırlatma saatinde açık bir göreviniz varsa çalar.',
  },
  askWhyManager: {
    en: "Tıkır rings once a day, when the summary of who's behind is ready.",
    tr: 'Tıkır günde bir kez, kimin görevi kaldığının özeti hazır olunca çalar.',
  },
  allow: { en: 'Turn on', tr: 'Aç' },
  notNow: { en: 'Not now', tr: 'Şimdi değil' },
  denied: {
    en: 'Notifications are off for Tıkır, so reminders arrive only in the app or on Telegram.',
    tr: "Tıkır'ın bildirimleri kapalı; hatırlatmalar yalnızca uygulamada ya da Telegram'da görünür.",
  },
  openSettings: { en: "Open the phone's settings", tr: 'Telefon ayarlarını aç' },
  inBrowser: {
    en: "A browser can't ring. Here, reminders arrive only in the app or on Telegram.",
    tr: "Tarayıcıda bildirim çalmaz. Burada hatırlatmalar yalnızca uygulamada ya da Telegram'da görünür.",
  },
  ringsItself: {
    en: 'This phone rings by itself, even with the app closed and no signal.',
    tr: 'Uygulama kapalıyken ve internet yokken bile bu telefon kendiliğinden çalar.',
  },
  ringsByPush: {
    en: 'Reminders are sent to this phone as notifications.',
    tr: 'Hatırlatmalar bu telefona bildirim olarak gönderilir.',
  },
  phoneAlerts: { en: 'Alerts on my phone', tr: 'Telefonumda bildirim' },
  phoneAlertsOff: { en: 'Off for this workspace.', tr: 'Bu işyeri için kapalı.' },
  exactAlarms: { en: 'Ring on the minute', tr: 'Tam saatinde çalsın' },
  exactAlarmsHelp: {
    en: 'Allow “Alarms & reminders”, or Android may ring late.',
    tr: '“Alarmlar ve hatırlatıcılar” iznini verin; yoksa Android geç çalabilir.',
  },
  openSwitch: { en: 'Open the switch', tr: 'Ayarı aç' },
  test: { en: 'Send me a test reminder', tr: 'Bana deneme hatırlatması gönder' },
  testOnPhone: { en: 'It rings in a few seconds.', tr: 'Birkaç saniye içinde çalacak.' },
  testInInbox: { en: 'It is in your inbox.', tr: 'Gelen kutunuza gönderildi.' },
} satisfies Phrases;

export const reminderRefusals = {
  reminded_recently: {
    en: '%{name} was just reminded. It works once in 10 minutes.',
    tr: '%{name} için az önce hatırlatma gitti. 10 dakikada bir gönderilebilir.',
  },
  person_away: { en: '%{name} is away today.', tr: '%{name} bugün izinli.' },
  person_off_shift: { en: "%{name} isn't on shift now.", tr: '%{name} şu anda vardiyada değil.' },
  day_ends_first: {
    en: "The day ends in less than 30 minutes, so we can't remind you again.",
    tr: 'Gün 30 dakika dolmadan bitiyor, bu yüzden yeniden hatırlatamayız.',
  },
  too_many_test_reminders: {
    en: 'You can have at most 20 test reminders a day.',
    tr: 'Günde en fazla 20 deneme hatırlatması gönderebilirsiniz.',
  },
  no_longer_open: {
    en: '%{name} no longer has these open.',
    tr: '%{name} için bu görevler artık açık değil.',
  },
  nothing_open: { en: '%{name} has no open tasks.', tr: '%{name} için açık görev yok.' },
  push_unavailable: {
    en: 'This server sends no push notifications.',
    tr: 'Bu sunucu anlık bildirim göndermiyor.',
  },
} satisfies Phrases;
