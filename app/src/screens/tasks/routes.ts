import type { ScreenTable } from '../screenTable';
import { AllTasksScreen } from './AllTasksScreen';
import { EditListScreen } from './EditListScreen';
import { EditTaskScreen } from './EditTaskScreen';
import { NewListScreen } from './NewListScreen';
import { NewTaskScreen } from './NewTaskScreen';

export type TaskRoutes = {
  AllTasks: undefined;
  NewTask: { copyOf?: string; memberId?: string } | undefined;
  EditTask: { id: string };
  NewList: undefined;
  EditList: { taskId: string };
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
    title: 'tasks.newTask',
    path: 'all-tasks/new',
    managersOnly: true,
  },
  EditTask: {
    component: EditTaskScreen,
    title: 'tasks.editTask',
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
};
