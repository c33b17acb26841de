import {
  emptyReplySchema,
  idParamsSchema,
  listOf,
  pageQuerySchema,
} from '@tikir/core/contract/common';
import {
  instanceDetailSchema,
  instanceQuerySchema,
  instanceSchema,
  TASK_ACTIONS,
  taskActionSchema,
  todayQuerySchema,
  todaySchema,
} from '@tikir/core/contract/instances';
import type { Services } from '../../context/services';
import { actionKeyOf } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { actOnInstance } from './actOnInstance';
import { listInstances, listToday } from './listInstances';
import { listTeamToday } from './listTeamToday';
import { markOpened, readInstance } from './readInstance';

export function instanceRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/tasks/today', {
    config: { access: 'member' },
    schema: { querystring: todayQuerySchema, response: { 200: todaySchema } },
    handler: ({ caller, query }) => listToday(db, caller, query),
  });

  api.get('/tasks/team', {
    config: { access: 'manager' },
    schema: { querystring: pageQuerySchema, response: { 200: listOf(instanceSchema) } },
    handler: ({ caller, query }) => listTeamToday(db, caller, query.cursor),
  });

  api.get('/instances', {
    config: { access: 'member' },
    schema: { querystring: instanceQuerySchema, response: { 200: listOf(instanceSchema) } },
    handler: ({ caller, query }) => listInstances(db, caller, query),
  });

  api.get('/instances/:id', {
    config: { access: 'member' },
    schema: { params: idParamsSchema, response: { 200: instanceDetailSchema } },
    handler: ({ caller, params }) => readInstance(db, caller, params.id),
  });

  api.post('/instances/:id/opened', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, response: { 200: emptyReplySchema } },
    handler: async ({ caller, params }) => {
      await markOpened(db, caller, params.id);
      return {};
    },
  });

  for (const kind of TASK_ACTIONS) {
    api.post(`/instances/:id/${kind}`, {
      config: { access: kind === 'send-back' || kind === 'correct' ? 'manager' : 'member' },
      schema: { params: idParamsSchema, body: taskActionSchema, response: { 200: instanceSchema } },
      handler: (request) => {
        const { caller, params, body } = request;
        return actOnInstance(
          services,
          caller,
          { ...body, id: params.id, kind },
          actionKeyOf(request),
        );
      },
    });
  }
}
