import type { List } from '@tikir/core/contract/common';
import type {
  BulkTaskChanges,
  NewTask,
  Task,
  TaskChanges,
  TaskOrder,
} from '@tikir/core/contract/tasks';
import { api, creating, reading, writing, type Creation } from './api';

export const {
  useTasksQuery,
  useAddTaskMutation,
  useChangeTaskMutation,
  useChangeTasksMutation,
  useReorderTasksMutation,
  useDeleteTaskMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    tasks: build.query<List<Task>, void>(reading(() => ({ url: '/tasks' }))),
    addTask: build.mutation<Task, Creation<NewTask>>(creating('/tasks')),
    changeTask: build.mutation<Task, TaskChanges & { id: string }>(
      writing(({ id, ...body }) => ({ method: 'PATCH', url: `/tasks/${id}`, body })),
    ),
    changeTasks: build.mutation<List<Task>, BulkTaskChanges>(
      writing((body) => ({ method: 'PATCH', url: '/tasks', body })),
    ),
    reorderTasks: build.mutation<List<Task>, TaskOrder>(
      writing((body) => ({ method: 'PUT', url: '/tasks/order', body })),
    ),
    deleteTask: build.mutation<Task, string>(
      writing((id) => ({ method: 'DELETE', url: `/tasks/${id}` })),
    ),
  }),
});
