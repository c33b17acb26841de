import type { Language } from '../languages';
import type { Phrase } from './areas/phrases';
import type { TextKey } from './catalogue';

/** A coach's workspace says each phrase with these words swapped, so a new phrase is written once. */
const CLIENT_WORDS: Record<Language, Record<string, string>> = {
  en: {
    manager: 'coach',
    managers: 'coaches',
    staff: 'clients',
  },
  tr: {
    yönetici: 'koç',
    yöneticisi: 'koçu',
    yöneticiye: 'koça',
    yöneticiniz: 'koçunuz',
    yöneticinize: 'koçunuza',
    yöneticinizden: 'koçunuzdan',
    yöneticinizin: 'koçunuzun',
    yöneticiler: 'koçlar',
    yöneticilere: 'koçlara',
    çalışanların: 'danışanların',
    işyeri: 'çalışma alanı',
    işyerinde: 'çalışma alanında',
    işyerindeki: 'çalışma alanındaki',
    işyerine: 'çalışma alanına',
    işyerini: 'çalışma alanını',
    işyerinin: 'çalışma alanının',
    işyerlerindeki: 'çalışma alanlarındaki',
    işyerlerini: 'çalışma alanlarını',
    işyerleriniz: 'çalışma alanlarınız',
    işyerlerinizden: 'çalışma alanlarınızdan',
  },
};

/** These speak of both kinds of workspace, or of another than the open one. */
export const SAME_FOR_CLIENTS: TextKey[] = [
  'accounts.staff',
  'members.manager',
  'members.employee',
  'branches.handOverFirst',
  'branches.workspacesStay',
  'refusals.staff_account_stays',
];

/** Where swapping a word is not enough. */
const CLIENT_PHRASES: Partial<Record<TextKey, Phrase>> = {
  'accounts.dayStartsAtHelp': {
    en: 'If your clients tick after midnight, choose a later time. With 04:00, Saturday 01:30 still counts as Friday.',
    tr: 'Danışanlarınız gece yarısından sonra işaretliyorsa daha geç bir saat seçin. 04:00 seçilirse cumartesi 01:30 hâlâ cuma sayılır.',
  },
  'accounts.staffSignIn': { en: 'Client sign-in', tr: 'Danışan girişi' },
  'accounts.workspaceNameExample': { en: 'Such as Ayşe Nutrition', tr: 'Örneğin Ayşe Beslenme' },
  'announcements.bodyExample': {
    en: 'Such as “I am away on Friday”',
    tr: 'Örneğin “Cuma günü yokum”',
  },
  'announcements.sendHelp': {
    en: 'It goes to everyone in %{workspace}. You can withdraw it, but not change it.',
    tr: '%{workspace} içindeki herkese gider. Geri çekilebilir, ama değiştirilemez.',
  },
  'announcements.noAudience': {
    en: 'Nobody else has received this.',
    tr: 'Bu duyuruyu alan başka kimse yok.',
  },
  'branches.addFrom': { en: 'Add from another workspace', tr: 'Başka çalışma alanından ekle' },
  'branches.addFromHelp': {
    en: 'They keep one login, and switch with one tap.',
    tr: 'Aynı hesabı kullanır; tek dokunuşla geçiş yapar.',
  },
  'branches.search': { en: 'Search by name or workspace', tr: 'Ad ya da çalışma alanı ara' },
  'branches.deleteWorkspaceHelp': {
    en: "Its tasks, notes and reports are deleted for everyone, and so are the logins of clients who are only here. This can't be undone.",
    tr: 'Görevler, notlar ve raporlar herkes için silinir. Yalnızca burada kayıtlı danışanların hesapları da silinir. Bu işlem geri alınamaz.',
  },
  'home.team': { en: 'Clients', tr: 'Danışanlar' },
  'home.work': { en: 'Progress', tr: 'Takip' },
  'home.announcementsHelp': { en: 'News from the coach', tr: 'Koçtan haberler' },
  'members.search': { en: 'Search your clients', tr: 'Danışanlarda ara' },
  'members.added': { en: '%{name} has been added.', tr: '%{name} eklendi.' },
  'members.aloneHelp': {
    en: "Add your clients. They don't register: you give them a username and password.",
    tr: 'Danışanlarınızı ekleyin. Kayıt olmaları gerekmez; kullanıcı adını ve şifreyi siz verirsiniz.',
  },
  'tasks.whatExample': { en: 'Such as “Walk for 30 minutes”', tr: 'Örneğin “30 dakika yürü”' },
  'tasks.listExample': { en: 'Such as Morning or Evening', tr: 'Örneğin Sabah ya da Akşam' },
};

const PLACE_OR_WORD = /%\{\w+\}|\p{L}+/gu;

function swapWords(text: string, language: Language): string {
  return text.replace(PLACE_OR_WORD, (word) => {
    const lowerCase = word.replace('İ', 'i').toLowerCase();
    const swapped = CLIENT_WORDS[language][lowerCase];
    if (!swapped) return word;
    return word === lowerCase ? swapped : swapped.charAt(0).toUpperCase() + swapped.slice(1);
  });
}

export function wordingForClients(
  key: TextKey,
  phrase: Phrase,
  language: Language,
): Phrase[Language] {
  if (SAME_FOR_CLIENTS.includes(key)) return phrase[language];
  const wording = (CLIENT_PHRASES[key] ?? phrase)[language];
  if (typeof wording === 'string') return swapWords(wording, language);
  return { one: swapWords(wording.one, language), other: swapWords(wording.other, language) };
}
