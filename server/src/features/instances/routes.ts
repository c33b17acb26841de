import { agendaSchema } from '@tikir/core/contract/agenda';
import { idParamsSchema, listOf } from '@tikir/core/contract/common';
import {
  instanceDetailSchema,
  instanceQuerySchema,
  instanceSchema,
  TASK_ACTIONS,
  taskActionSchema,
  todayQuerySchema,
  todaySchema,
} from '@tikir/core/contract/instances';
import { actionKeyOf } from '../../http/actionKey';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { actOnInstance } from './actOnInstance';
import { listInstances, listToday } from './listInstances';
import { readAgenda } from './readAgenda';
import { readInstance } from './readInstance';

export function instanceRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/agenda', {
    config: { access: 'member' },
    schema: { response: { 200: agendaSchema } },
    handler: ({ caller }) => readAgenda(db, caller),
  });

  api.get('/tasks/today', {
    config: { access: 'member' },
    schema: { querystring: todayQuerySchema, response: { 200: todaySchema } },
    handler: ({ caller, query }) => listToday(db, caller, query),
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

  for (const kind of TASK_ACTIONS) {
    api.post(`/instances/:id/${kind}`, {
      config: { access: kind === 'send-back' ? 'manager' : 'member' },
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
