import type { Phrases } from '../phrases';

export const home = {
  home: { en: 'Home', tr: 'Ana sayfa' },
  tasks: { en: 'Tasks', tr: 'Görevler' },
  time: { en: 'Time', tr: 'Mesai' },
  team: { en: 'Team', tr: 'Ekip' },
  leave: { en: 'Leave', tr: 'İzin' },
  more: { en: 'More', tr: 'Diğer' },
  gettingStarted: { en: 'Getting started', tr: 'Başlarken' },
  firstPerson: { en: 'Add your first person.', tr: 'İlk kişiyi ekleyin.' },
  firstPersonHelp: {
    en: 'You choose their username and password.',
    tr: 'Kullanıcı adını ve şifresini siz belirlersiniz.',
  },
  openTasks: { en: 'Open tasks', tr: 'Açık görevler' },
  yourTasks: { en: 'Your tasks', tr: 'Görevleriniz' },
  work: { en: 'Work', tr: 'İş' },
  settings: { en: 'Settings', tr: 'Ayarlar' },
  account: { en: 'Account', tr: 'Hesap' },
} satisfies Phrases;
