import type { Phrases } from './phrases';

export const messages = {
  reminderTitle: {
    en: {
      one: '%{workspace}: 1 task is still open',
      other: '%{workspace}: %{count} tasks are still open',
    },
    tr: '%{workspace}: %{count} görev sizi bekliyor',
  },
  remindedByTitle: {
    en: {
      one: '%{workspace}: %{name} reminds you of 1 task',
      other: '%{workspace}: %{name} reminds you of %{count} tasks',
    },
    tr: '%{workspace}: %{name} size %{count} görevi hatırlatıyor',
  },
  followUpTitle: {
    en: {
      one: '%{workspace}: 1 task is still not done',
      other: '%{workspace}: %{count} tasks are still not done',
    },
    tr: '%{workspace}: %{count} görev hâlâ yapılmadı',
  },
  nobodyHere: { en: 'nobody is there to do it', tr: 'yapacak kimse yok' },
  phoneReminderTitle: {
    en: {
      one: '%{workspace}: has this been done?',
      other: '%{workspace}: have these %{count} been done?',
    },
    tr: {
      one: '%{workspace}: bu görev yapıldı mı?',
      other: '%{workspace}: bu %{count} görev yapıldı mı?',
    },
  },
  summaryTitle: { en: "%{workspace}: today's summary", tr: '%{workspace}: günün özeti' },
  summariesTitle: {
    en: "Today's summary for %{count} workspaces",
    tr: '%{count} işyeri için günün özeti',
  },
  phoneSummaryBody: {
    en: 'See whose tasks are still open.',
    tr: 'Kimin görevi kalmış, bir göz atın.',
  },
  openTotals: {
    en: { one: '1 task is open for %{people}.', other: '%{count} tasks are open for %{people}.' },
    tr: '%{people} için %{count} açık görev var.',
  },
  people: { en: { one: '1 person', other: '%{count} people' }, tr: '%{count} kişi' },
  allDone: { en: 'All tasks are done.', tr: 'Bütün görevler tamamlandı.' },
  noneOpen: { en: 'Nobody here has an open task.', tr: 'Bugün çalışanların açık görevi yok.' },
  problems: { en: 'Problems', tr: 'Sorunlar' },
  unowned: { en: 'Nobody has these', tr: 'Yapacak kimsesi olmayanlar' },
  late: { en: 'Late', tr: 'Gecikenler' },
  andMore: { en: 'and %{count} more', tr: 've %{count} tane daha' },
  sentBackTitle: {
    en: '%{workspace}: %{name} sent a task back',
    tr: '%{workspace}: %{name} bir görevi geri gönderdi',
  },
  markedMissedTitle: {
    en: '%{workspace}: %{name} marked a task as missed',
    tr: '%{workspace}: %{name} bir görevi kaçırıldı olarak işaretledi',
  },
  problemTitle: {
    en: '%{workspace}: %{name} reported a problem',
    tr: '%{workspace}: %{name} bir sorun bildirdi',
  },
  replyTitle: { en: '%{workspace}: %{name} replied', tr: '%{workspace}: %{name} yanıt yazdı' },
  readInApp: {
    en: 'It is on the task’s page in Tıkır.',
    tr: 'Tıkır’da görevin sayfasında okuyabilirsiniz.',
  },
  testTitle: { en: '%{workspace}: test reminder', tr: '%{workspace}: deneme hatırlatması' },
  testBody: { en: 'Reminders reach you here.', tr: 'Hatırlatmalar size buradan ulaşıyor.' },
  snooze: { en: 'In 30 minutes', tr: '30 dakika sonra' },
  addNote: { en: 'Add note', tr: 'Not ekle' },
} satisfies Phrases;
