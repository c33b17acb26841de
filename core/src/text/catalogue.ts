import { accountRefusals, accounts } from './areas/accounts';
import { announcements } from './areas/announcements';
import { branches, branchRefusals } from './areas/branches';
import { common, commonRefusals } from './areas/common';
import { deliveryLog } from './areas/deliveryLog';
import { device } from './areas/device';
import { fields } from './areas/fields';
import { home } from './areas/home';
import { instanceRefusals, instances } from './areas/instances';
import { leave, leaveRefusals } from './areas/leave';
import { library } from './areas/library';
import { lists } from './areas/lists';
import { memberRefusals, members } from './areas/members';
import { messages } from './areas/messages';
import { noteRefusals, notes } from './areas/notes';
import { queue } from './areas/queue';
import { reminderRefusals, reminders } from './areas/reminders';
import { reportRefusals, reports } from './areas/reports';
import { schedule } from './areas/schedule';
import { shiftRefusals, shifts } from './areas/shifts';
import { taskRefusals, tasks } from './areas/tasks';
import { telegram, telegramRefusals } from './areas/telegram';

export const refusals = {
  ...accountRefusals,
  ...branchRefusals,
  ...commonRefusals,
  ...instanceRefusals,
  ...leaveRefusals,
  ...memberRefusals,
  ...noteRefusals,
  ...reminderRefusals,
  ...reportRefusals,
  ...shiftRefusals,
  ...taskRefusals,
  ...telegramRefusals,
};

export const catalogue = {
  accounts,
  announcements,
  branches,
  common,
  deliveryLog,
  device,
  fields,
  home,
  instances,
  leave,
  library,
  lists,
  members,
  messages,
  notes,
  queue,
  refusals,
  reminders,
  reports,
  schedule,
  shifts,
  tasks,
  telegram,
};

type Catalogue = typeof catalogue;

/** An area and one of its phrases, such as `instances.overdue`. */
export type TextKey = {
  [Area in keyof Catalogue]: `${Area}.${keyof Catalogue[Area] & string}`;
}[keyof Catalogue];
