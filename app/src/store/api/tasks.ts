import type { List } from '@tikir/core/contract/common';
import type {
  BulkTaskChanges,
  ChosenTasks,
  ListedTask,
  NewTasks,
  Outlook,
  TakeOver,
  Task,
  TaskChanges,
  TaskDraft,
} from '@tikir/core/contract/tasks';
import { api, creating, reading, readingActions, writing, type Creation } from './api';

export const {
  useTasksQuery,
  useOutlookQuery,
  useAddTasksMutation,
  useCopyTasksMutation,
  useTakeOverTasksMutation,
  useChangeTaskMutation,
  useChangeTasksMutation,
  useReorderTasksMutation,
  useDeleteTaskMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    tasks: build.query<List<ListedTask>, void>(reading(() => ({ url: '/tasks' }))),
    outlook: build.query<Outlook, TaskDraft>(
      readingActions((body) => ({ method: 'POST', url: '/tasks/outlook', body })),
    ),
    addTasks: build.mutation<List<Task>, Creation<NewTasks>>(creating('/tasks/batch')),
    // It leaves out what the other workspace has, so a repeat makes no twins.
    copyTasks: build.mutation<List<Task>, ChosenTasks & { workspaceId: string }>(
      writing(({ workspaceId, ...body }) => ({
        method: 'POST',
        url: '/tasks/copy',
        body,
        workspaceId,
      })),
    ),
    takeOverTasks: build.mutation<List<Task>, TakeOver & { id: string }>(
      writing(({ id, ...body }) => ({ method: 'POST', url: `/members/${id}/tasks`, body })),
    ),
    changeTask: build.mutation<Task, TaskChanges & { id: string }>(
      writing(({ id, ...body }) => ({ method: 'PATCH', url: `/tasks/${id}`, body })),
    ),
    changeTasks: build.mutation<List<Task>, BulkTaskChanges>(
      writing((body) => ({ method: 'PATCH', url: '/tasks', body })),
    ),
    reorderTasks: build.mutation<List<Task>, ChosenTasks>(
      writing((body) => ({ method: 'PUT', url: '/tasks/order', body })),
    ),
    deleteTask: build.mutation<Task, string>(
      writing((id) => ({ method: 'DELETE', url: `/tasks/${id}` })),
    ),
  }),
});
