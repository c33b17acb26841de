import { idParamsSchema, listOf } from '@tikir/core/contract/common';
import {
  declineSchema,
  leaveQuerySchema,
  leaveSchema,
  newLeaveSchema,
  pendingCountSchema,
  takeBackSchema,
} from '@tikir/core/contract/leave';
import type { Services } from '../../context/services';
import { createOnce } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { countPending, listLeave } from './queries';
import { requestLeave } from './requestLeave';
import { approveLeave, cancelLeave, declineLeave, takeLeaveBack } from './settleLeave';

export function leaveRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/leave', {
    config: { access: 'member' },
    schema: { querystring: leaveQuerySchema, response: { 200: listOf(leaveSchema) } },
    handler: ({ caller, query }) => listLeave(db, caller, query),
  });

  api.get('/leave/pending', {
    config: { access: 'manager' },
    schema: { response: { 200: pendingCountSchema } },
    handler: ({ caller }) => countPending(db, caller.workspace.id),
  });

  api.post('/leave', {
    config: { access: 'member' },
    schema: { body: newLeaveSchema, response: { 200: leaveSchema } },
    handler: (request) =>
      createOnce(db, request, (trx) =>
        requestLeave({ ...services, db: trx }, request.caller, request.body),
      ),
  });

  api.post('/leave/:id/approve', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, response: { 200: leaveSchema } },
    handler: ({ caller, params }) => approveLeave(services, caller, params.id),
  });

  api.post('/leave/:id/decline', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, body: declineSchema, response: { 200: leaveSchema } },
    handler: ({ caller, params, body }) => declineLeave(services, caller, params.id, body),
  });

  api.post('/leave/:id/take-back', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, body: takeBackSchema, response: { 200: leaveSchema } },
    handler: ({ caller, params, body }) => takeLeaveBack(services, caller, params.id, body),
  });

  api.post('/leave/:id/cancel', {
    config: { access: 'member' },
    schema: { params: idParamsSchema, response: { 200: leaveSchema } },
    handler: ({ caller, params }) => cancelLeave(services, caller, params.id),
  });
}
