import { idParamsSchema, listOf } from '@tikir/core/contract/common';
import {
  bulkTaskChangesSchema,
  newTaskSchema,
  taskChangesSchema,
  taskOrderSchema,
  taskSchema,
} from '@tikir/core/contract/tasks';
import { wholeList } from '../../db/pages';
import { createOnce } from '../../http/actionKey';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { createTask } from './createTask';
import { deleteTask } from './deleteTask';
import { listTasks } from './queries';
import { reorderTasks } from './reorderTasks';
import { updateTask, updateTasks } from './updateTask';

export function taskRoutes(api: Api, { db }: Services): void {
  api.get('/tasks', {
    config: { access: 'manager' },
    schema: { response: { 200: listOf(taskSchema) } },
    handler: async ({ caller }) => wholeList(await listTasks(db, caller.workspace.id)),
  });

  api.post('/tasks', {
    config: { access: 'manager' },
    schema: { body: newTaskSchema, response: { 200: taskSchema } },
    handler: (request) =>
      createOnce(db, request, (trx) => createTask(trx, request.caller, request.body)),
  });

  api.patch('/tasks', {
    config: { access: 'manager' },
    schema: { body: bulkTaskChangesSchema, response: { 200: listOf(taskSchema) } },
    handler: async ({ caller, body }) => wholeList(await updateTasks(db, caller, body)),
  });

  api.put('/tasks/order', {
    config: { access: 'manager' },
    schema: { body: taskOrderSchema, response: { 200: listOf(taskSchema) } },
    handler: async ({ caller, body }) => wholeList(await reorderTasks(db, caller, body)),
  });

  api.patch('/tasks/:id', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, body: taskChangesSchema, response: { 200: taskSchema } },
    handler: ({ caller, params, body }) => updateTask(db, caller, params.id, body),
  });

  api.delete('/tasks/:id', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, response: { 200: taskSchema } },
    handler: ({ caller, params }) => deleteTask(db, caller, params.id),
  });
}
