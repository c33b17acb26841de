import type { Phrases } from '../phrases';

export const home = {
  home: { en: 'Home', tr: 'Ana sayfa' },
  tasks: { en: 'Tasks', tr: 'Görevler' },
  time: { en: 'Time', tr: 'Mesai' },
  team: { en: 'Team', tr: 'Ekip' },
  leave: { en: 'Leave', tr: 'İzin' },
  more: { en: 'More', tr: 'Diğer' },
  firstPerson: { en: 'Add your first person.', tr: 'İlk kişiyi ekleyin.' },
  firstPersonHelp: {
    en: 'You choose their username and password.',
    tr: 'Kullanıcı adını ve şifresini siz belirlersiniz.',
  },
  openTasks: { en: 'Open tasks', tr: 'Açık görevler' },
  yourTasks: { en: 'Your tasks', tr: 'Görevleriniz' },
  shortcuts: { en: 'Shortcuts', tr: 'Kısayollar' },
  scheduleHelp: { en: 'Working days and hours', tr: 'Çalışma günleri ve saatleri' },
  announcementsHelp: { en: 'News for the whole team', tr: 'Bütün ekibe haberler' },
  reportsHelp: {
    en: 'Who did what, as a table or PDF',
    tr: 'Kim ne yaptı, tablo ya da PDF olarak',
  },
  leaveRequests: { en: 'Leave requests', tr: 'İzin talepleri' },
  leaveRequestsHelp: { en: 'Approve or decline', tr: 'Onaylayın ya da reddedin' },
  work: { en: 'Work', tr: 'İş' },
  settings: { en: 'Settings', tr: 'Ayarlar' },
  account: { en: 'Account', tr: 'Hesap' },
} satisfies Phrases;
