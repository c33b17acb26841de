import { groupBy } from '../collections';
import type { Instance } from '../contract/instances';
import type { MessageText } from '../contract/messages';
import type { Workspace } from '../contract/workspaces';
import { describeAnswer } from '../tasks/describeReading';
import { formatDay, formatList } from '../text/format';
import { compareNames } from '../text/letters';
import type { Translate } from '../text/translate';
import { bullet, fitLines } from './fitLines';

// With its title, any body stays within Telegram's 4,096 characters.
const LIST_CHARACTERS = 2400;

function taskLines(t: Translate, titles: string[]): string {
  return fitLines(t, titles.length === 1 ? titles : titles.map(bullet), LIST_CHARACTERS).join('\n');
}

/** "Deniz and Ece", or "Deniz, Ece, Mert and 5 more" when only the first of them are named. */
export function namesText(t: Translate, names: string[], peopleCount: number): string {
  const count = peopleCount - names.length;
  return formatList(t, count > 0 ? [...names, t('common.more', { count })] : names);
}

/** `name` is the manager's, when they pressed "Remind now". */
export function reminderText(
  t: Translate,
  workspace: string,
  titles: string[],
  name?: string | null,
): MessageText {
  const count = titles.length;
  const title = name
    ? t('messages.remindedByTitle', { workspace, count, name })
    : t('messages.reminderTitle', { workspace, count });
  return { title, body: taskLines(t, titles) };
}

/** A phone can't know of a colleague's latest tick, so its own alert asks rather than accuses. */
export function phoneReminderText(t: Translate, workspace: string, titles: string[]): MessageText {
  const title = t('messages.phoneReminderTitle', { workspace, count: titles.length });
  return { title, body: taskLines(t, titles) };
}

/** One open instance. It has no name when its person is not there to do it. */
export interface StillOpen {
  id: string;
  taskDefId: string;
  title: string;
  name: string | null;
}

/** For a manager: the tasks that a reminder did not get done, and who has them. */
export function followUpText(t: Translate, workspace: string, open: StillOpen[]): MessageText {
  const lines = [...groupBy(open, ({ taskDefId }) => taskDefId).values()].map((copies) => {
    const names = copies.flatMap(({ name }) => name ?? []).sort(compareNames);
    return `${copies[0].title}: ${formatList(t, names, 3) || t('messages.nobodyHere')}`;
  });
  return {
    title: t('messages.followUpTitle', { workspace, count: lines.length }),
    body: taskLines(t, lines),
  };
}

export function testReminderText(t: Translate, workspace: string): MessageText {
  return { title: t('messages.testTitle', { workspace }), body: t('messages.testBody') };
}

/** The messages that quote what a person wrote on a task. */
export const KINDS_WITH_WORDS = ['sentBack', 'markedMissed', 'problem', 'reply'] as const;
export type WordsKind = (typeof KINDS_WITH_WORDS)[number];

/** A client's words stay in the app. */
export function wordsText(
  t: Translate,
  kind: WordsKind,
  workspace: Pick<Workspace, 'name' | 'forClients'>,
  words: Pick<Instance, 'title' | 'dueDate' | 'note' | 'value' | 'reading'> & { name: string },
): MessageText {
  const said = words.value === null ? words.note : describeAnswer(t, words);
  const day = kind === 'markedMissed' ? ` (${formatDay(t, words.dueDate)})` : '';
  return {
    title: t(`messages.${kind}Title`, { workspace: workspace.name, name: words.name }),
    body: `${words.title}${day}\n${workspace.forClients ? t('messages.readInApp') : said}`,
  };
}
