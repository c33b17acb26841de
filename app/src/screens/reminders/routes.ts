import type { ScreenTable } from '../screenTable';
import { DeliveryLogScreen } from './DeliveryLogScreen';
import { InboxScreen } from './InboxScreen';
import { ReminderScreen } from './ReminderScreen';
import { ReminderSettingsScreen } from './ReminderSettingsScreen';
import { SummaryScreen } from './SummaryScreen';
import { TelegramScreen } from './TelegramScreen';

export type ReminderRoutes = {
  Inbox: undefined;
  /** `ids` are instance ids, joined by commas. */
  Reminder: { ids?: string; open?: 'note' };
  Summary: undefined;
  ReminderSettings: undefined;
  DeliveryLog: undefined;
  Telegram: undefined;
};

export const reminderScreens: ScreenTable<ReminderRoutes> = {
  Inbox: { component: InboxScreen, title: 'reminders.inbox', path: 'inbox' },
  Reminder: { component: ReminderScreen, title: 'reminders.reminder', path: 'reminder' },
  Summary: {
    component: SummaryScreen,
    title: 'reminders.summary',
    path: 'summary',
    managersOnly: true,
  },
  ReminderSettings: {
    component: ReminderSettingsScreen,
    title: 'reminders.reminders',
    path: 'reminders',
  },
  DeliveryLog: { component: DeliveryLogScreen, title: 'deliveryLog.title', path: 'reminders/log' },
  Telegram: { component: TelegramScreen, title: 'telegram.telegram', path: 'telegram' },
};
