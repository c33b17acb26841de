import type { Translate } from '@tikir/core/text/translate';
import { InlineKeyboard } from 'grammy';
import type { InlineKeyboardMarkup } from 'grammy/types';

type Press = 'done' | 'note' | 'snooze';

interface Task {
  id: string;
  title: string;
}

// Telegram refuses a keyboard of more than 100 buttons, or of too many bytes.
const MOST_TASK_BUTTONS = 40;
const LABEL_LENGTH = 40;

/** Matches the data of one kind of button. Its group is the id that the button carries. */
export function pressOf(kind: Press): RegExp {
  return new RegExp(`^${kind}:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$`);
}

function shorten(title: string): string {
  const letters = [...title];
  return letters.length > LABEL_LENGTH ? `${letters.slice(0, LABEL_LENGTH).join('')}…` : title;
}

function keyboard(buttons: [label: string, kind: Press, id: string][]): InlineKeyboard {
  return InlineKeyboard.from(
    buttons.map(([label, kind, id]) => [InlineKeyboard.text(label, `${kind}:${id}`)]),
  );
}

export function reminderButtons(t: Translate, messageId: string, tasks: Task[]): InlineKeyboard {
  const done = keyboard(
    tasks
      .slice(0, MOST_TASK_BUTTONS)
      .map(({ id, title }) => [t('telegram.doneButton', { title: shorten(title) }), 'done', id]),
  );
  return done.append(keyboard([[t('telegram.snoozeButton'), 'snooze', messageId]]));
}

export function whichTaskButtons(tasks: Task[]): InlineKeyboard {
  return keyboard(
    tasks.slice(0, MOST_TASK_BUTTONS).map(({ id, title }) => [`✓ ${shorten(title)}`, 'note', id]),
  );
}

/** A message's buttons without one task's. A snooze is no use once no task is left. */
export function withoutButtonOf(
  { inline_keyboard: rows }: InlineKeyboardMarkup,
  instanceId: string,
): InlineKeyboard {
  const dataOf = ([button]: (typeof rows)[number]): string =>
    button && 'callback_data' in button ? button.callback_data : '';
  const left = rows.filter((row) => dataOf(row) !== `done:${instanceId}`);
  return InlineKeyboard.from(left.some((row) => pressOf('done').test(dataOf(row))) ? left : []);
}
