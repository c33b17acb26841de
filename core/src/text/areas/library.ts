import type { Phrases } from './phrases';

export const library = {
  title: { en: 'Get Inspired', tr: 'İlham al' },
  help: {
    en: 'Choose your line of work to see ready-made lists. You can change every task later.',
    tr: 'Hazır listeleri görmek için işinizi seçin. Her görevi sonradan değiştirebilirsiniz.',
  },
  lists: { en: 'Ready-made lists', tr: 'Hazır listeler' },
  taskCount: { en: { one: '1 task', other: '%{count} tasks' }, tr: '%{count} görev' },
  added: { en: 'added', tr: 'eklendi' },
  addAll: { en: 'Add all', tr: 'Hepsini ekle' },
  addMissing: {
    en: { one: 'Add the missing task', other: 'Add the %{count} missing tasks' },
    tr: { one: 'Eksik görevi ekle', other: 'Eksik %{count} görevi ekle' },
  },
  whichDay: { en: 'When should these be done?', tr: 'Bu görevler ne zaman yapılacak?' },
  choosePeople: { en: 'Choose people', tr: 'Kişileri seç' },
  seeAllTasks: { en: 'Added. See all tasks', tr: 'Eklendi. Tüm görevleri gör' },
  tasksAdded: {
    en: { one: '1 task added', other: '%{count} tasks added' },
    tr: '%{count} görev eklendi',
  },
  eachTheirOwn: {
    en: "Each person does these for themselves. Nobody sees another's name, tick or note.",
    tr: 'Bu görevleri herkes kendisi için yapar. Kimse diğerinin adını, işaretini ya da notunu görmez.',
  },
  skip: { en: 'Skip for now', tr: 'Şimdilik geç' },
  skipHelp: {
    en: 'Until you choose people, these wait under Edit tasks.',
    tr: 'Kişi seçilene kadar bu görevler Görevleri düzenle sayfasında bekler.',
  },
} satisfies Phrases;
