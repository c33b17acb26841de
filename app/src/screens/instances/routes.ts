import type { ScreenTable } from '../screenTable';
import { NotSentScreen } from './NotSentScreen';
import { TaskScreen } from './TaskScreen';

export type InstanceRoutes = {
  /** One person's task in one period, by instance id. */
  Task: { id: string };
  NotSent: undefined;
};

export const instanceScreens: ScreenTable<InstanceRoutes> = {
  Task: { component: TaskScreen, title: 'instances.task', path: 'tasks/:id' },
  NotSent: { component: NotSentScreen, title: 'queue.notSent', path: 'not-sent' },
};
