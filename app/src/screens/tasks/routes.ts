import type { ScreenTable } from '../screenTable';
import { AllTasksScreen } from './AllTasksScreen';
import { EditListScreen } from './EditListScreen';
import { EditTaskScreen } from './EditTaskScreen';
import { NewListScreen } from './NewListScreen';
import { NewTaskScreen } from './NewTaskScreen';
import { NotSentScreen } from './NotSentScreen';
import { TaskScreen } from './TaskScreen';

export type TaskRoutes = {
  AllTasks: undefined;
  NewTask: { copyOf?: string; memberId?: string } | undefined;
  EditTask: { id: string };
  NewList: undefined;
  EditList: { taskId: string };
  /** One person's task in one period, by instance id. */
  Task: { id: string };
  NotSent: undefined;
};

export const taskScreens: ScreenTable<TaskRoutes> = {
  AllTasks: {
    component: AllTasksScreen,
    title: 'tasks.all',
    path: 'all-tasks',
    managersOnly: true,
  },
  NewTask: {
    component: NewTaskScreen,
    title: 'editor.newTask',
    path: 'all-tasks/new',
    managersOnly: true,
  },
  EditTask: {
    component: EditTaskScreen,
    title: 'editor.editTask',
    path: 'all-tasks/:id',
    managersOnly: true,
  },
  NewList: {
    component: NewListScreen,
    title: 'lists.newList',
    path: 'lists/new',
    managersOnly: true,
  },
  EditList: {
    component: EditListScreen,
    title: 'lists.editList',
    path: 'lists/:taskId',
    managersOnly: true,
  },
  Task: { component: TaskScreen, title: 'tasks.task', path: 'tasks/:id' },
  NotSent: { component: NotSentScreen, title: 'queue.notSent', path: 'not-sent' },
};
