import { idParamsSchema, listOf } from '@tikir/core/contract/common';
import {
  bulkTaskChangesSchema,
  chosenTasksSchema,
  listedTaskSchema,
  newTaskSchema,
  newTasksSchema,
  outlookSchema,
  takeOverSchema,
  taskChangesSchema,
  taskDraftSchema,
  taskSchema,
} from '@tikir/core/contract/tasks';
import type { Services } from '../../context/services';
import { wholeList } from '../../db/pages';
import { createOnce } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { copyTasks } from './copyTasks';
import { createTask, createTasks } from './createTask';
import { deleteTask } from './deleteTask';
import { listTasks } from './queries';
import { readOutlook } from './readOutlook';
import { reorderTasks } from './reorderTasks';
import { takeOverTasks } from './takeOverTasks';
import { updateTask, updateTasks } from './updateTask';

export function taskRoutes(api: Api, { db }: Services): void {
  api.get('/tasks', {
    config: { access: 'manager' },
    schema: { response: { 200: listOf(listedTaskSchema) } },
    handler: async ({ caller }) => wholeList(await listTasks(db, caller)),
  });

  api.post('/tasks', {
    config: { access: 'manager' },
    schema: { body: newTaskSchema, response: { 200: taskSchema } },
    handler: (request) =>
      createOnce(db, request, (trx) => createTask(trx, request.caller, request.body)),
  });

  api.post('/tasks/batch', {
    config: { access: 'manager' },
    schema: { body: newTasksSchema, response: { 200: listOf(taskSchema) } },
    handler: async (request) =>
      wholeList(
        await createOnce(db, request, (trx) =>
          createTasks(trx, request.caller, request.body.tasks),
        ),
      ),
  });

  api.post('/tasks/copy', {
    config: { access: 'manager' },
    schema: { body: chosenTasksSchema, response: { 200: listOf(taskSchema) } },
    handler: async (request) =>
      wholeList(
        await createOnce(db, request, (trx) => copyTasks(trx, request.caller, request.body)),
      ),
  });

  api.post('/tasks/outlook', {
    config: { access: 'manager' },
    schema: { body: taskDraftSchema, response: { 200: outlookSchema } },
    handler: ({ caller, body }) => readOutlook(db, caller, body),
  });

  api.post('/members/:id/tasks', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, body: takeOverSchema, response: { 200: listOf(taskSchema) } },
    handler: async ({ caller, params, body }) =>
      wholeList(await takeOverTasks(db, caller, params.id, body)),
  });

  api.patch('/tasks', {
    config: { access: 'manager' },
    schema: { body: bulkTaskChangesSchema, response: { 200: listOf(taskSchema) } },
    handler: async ({ caller, body }) => wholeList(await updateTasks(db, caller, body)),
  });

  api.put('/tasks/order', {
    config: { access: 'manager' },
    schema: { body: chosenTasksSchema, response: { 200: listOf(taskSchema) } },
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
