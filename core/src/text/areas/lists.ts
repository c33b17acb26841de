import type { Phrases } from './phrases';

export const lists = {
  newList: { en: 'New list', tr: 'Yeni liste' },
  paste: { en: 'Type or paste a list', tr: 'Liste yazın ya da yapıştırın' },
  editList: { en: 'Edit list', tr: 'Listeyi düzenle' },
  editNamed: { en: 'Edit list: %{list}', tr: 'Listeyi düzenle: %{list}' },
  name: { en: 'Name of the list', tr: 'Listenin adı' },
  lines: { en: 'Tasks, one on each line', tr: 'Görevler, her satıra bir tane' },
  linesHelp: { en: 'Type them, or paste a list.', tr: 'Yazın ya da bir listeyi yapıştırın.' },
  taskCount: { en: { one: '1 task', other: '%{count} tasks' }, tr: '%{count} görev' },
  lineTooLong: {
    en: 'A line is too long. Use at most 120 characters on each.',
    tr: 'Bir satır çok uzun. Her satırda en fazla 120 karakter kullanın.',
  },
  appliesToAll: {
    en: {
      one: 'What you change here changes its 1 task.',
      other:
        'What you change here changes all %{count} of its tasks. Anything else stays as it is.',
    },
    tr: 'Burada değiştirdikleriniz listedeki %{count} görevin hepsine uygulanır. Gerisi olduğu gibi kalır.',
  },
  oneOffDate: { en: 'Date of its one-off tasks', tr: 'Tek seferlik görevlerin tarihi' },
  copyTo: { en: 'Copy to %{name}', tr: 'Şuraya kopyala: %{name}' },
  copyToBranch: { en: 'Copy to another branch', tr: 'Başka şubeye kopyala' },
  copied: {
    en: { one: '1 task was copied to %{name}.', other: '%{count} tasks were copied to %{name}.' },
    tr: '%{name}: %{count} görev kopyalandı.',
  },
  copiesNeedPeople: { en: 'Choose their people there.', tr: 'Kişilerini orada seçin.' },
  nothingToCopy: { en: '%{name} has these tasks already.', tr: '%{name}: bu görevler zaten var.' },

  sameTasksAs: { en: 'Same tasks as…', tr: 'Şu kişiyle aynı görevler…' },
  nobody: { en: 'Nobody', tr: 'Hiç kimse' },
  onlyTheirs: {
    en: {
      one: 'Only %{name} has this task: %{titles}',
      other: 'Only %{name} has these %{count} tasks: %{titles}',
    },
    tr: {
      one: 'Şu görevi yalnızca %{name} yapıyor: %{titles}',
      other: 'Şu %{count} görevi yalnızca %{name} yapıyor: %{titles}',
    },
  },
  handOverTo: { en: 'Hand their tasks over to', tr: 'Görevlerini kim devralsın?' },
} satisfies Phrases;
