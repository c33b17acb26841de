import type { Summary } from '../contract/reminders';
import type { Translate } from '../text/translate';

export interface MessageText {
  title: string;
  body: string;
}

// With its title, any body stays within Telegram's 4,096 characters.
const LIST_CHARACTERS = 2400;
const SIDE_LIST_CHARACTERS = 600;

/** As many whole lines as fit, then "and N more". */
function fitLines(t: Translate, lines: string[], characters: number): string[] {
  let used = 0;
  const kept = lines.filter((line) => {
    used += line.length + 1;
    return used <= characters;
  });
  const count = lines.length - kept.length;
  return count === 0 ? kept : [...kept, t('messages.andMore', { count })];
}

function bulleted(items: string[]): string[] {
  return items.map((item) => `• ${item}`);
}

function taskLines(t: Translate, titles: string[]): string {
  return fitLines(t, titles.length === 1 ? titles : bulleted(titles), LIST_CHARACTERS).join('\n');
}

export function reminderText(t: Translate, workspace: string, titles: string[]): MessageText {
  const title = t('messages.reminderTitle', { workspace, count: titles.length });
  return { title, body: taskLines(t, titles) };
}

/** A phone can't know of a colleague's latest tick, so its own alert asks rather than accuses. */
export function phoneReminderText(t: Translate, workspace: string, titles: string[]): MessageText {
  const title = t('messages.phoneReminderTitle', { workspace, count: titles.length });
  return { title, body: taskLines(t, titles) };
}

export function testReminderText(t: Translate, workspace: string): MessageText {
  return { title: t('messages.testTitle', { workspace }), body: t('messages.testBody') };
}

function sideList(t: Translate, heading: string, items: string[]): string[] {
  return items.length === 0 ? [] : [heading, ...fitLines(t, bulleted(items), SIDE_LIST_CHARACTERS)];
}

export function summaryHeadline(
  t: Translate,
  { openCount: count, people, uncovered, unable }: Summary,
): string {
  if (count === 0)
    return t(uncovered.length + unable.length === 0 ? 'messages.allDone' : 'messages.noneOpen');
  return t('messages.openTotals', {
    count,
    people: t('messages.people', { count: people.length }),
  });
}

export function summaryText(t: Translate, workspace: string, summary: Summary): MessageText {
  const counts = summary.people.map((person) => `${person.displayName}: ${person.open.length}`);
  const unable = summary.unable.map((task) => `${task.title} (${task.displayName})`);
  const lines = [
    summaryHeadline(t, summary),
    ...fitLines(t, bulleted(counts), LIST_CHARACTERS),
    ...sideList(t, `${t('messages.uncovered')}:`, summary.uncovered),
    ...sideList(t, `${t('tasks.unable')}:`, unable),
  ];
  return { title: t('messages.summaryTitle', { workspace }), body: lines.join('\n') };
}
