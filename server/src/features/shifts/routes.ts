import { boardEntrySchema, boardGroupSchema } from '@tikir/core/contract/board';
import { deviceTimesSchema, idParamsSchema, listOf } from '@tikir/core/contract/common';
import {
  CLOCK_TAPS,
  clockOutSchema,
  latestShiftSchema,
  namedShiftSchema,
  newShiftSchema,
  shiftChangesSchema,
  shiftDetailSchema,
  shiftSchema,
  voidingSchema,
} from '@tikir/core/contract/shifts';
import type { Services } from '../../context/services';
import { wholeList } from '../../db/pages';
import { actionKeyOf, createOnce } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { addShift, confirmShift, correctShift, voidShift } from './correctShift';
import { readBoard, readBoardGroups } from './readBoard';
import { listShiftsToReview, readLatestShift, readShift } from './readShifts';
import { tapClock } from './tapClock';

export function shiftRoutes(api: Api, services: Services): void {
  const { db } = services;

  for (const kind of CLOCK_TAPS) {
    api.post(`/shifts/${kind}`, {
      config: { access: 'member' },
      schema: {
        body: kind === 'clock-out' ? clockOutSchema : deviceTimesSchema,
        response: { 200: shiftSchema },
      },
      handler: (request) =>
        tapClock(services, request.caller, { ...request.body, kind }, actionKeyOf(request)),
    });
  }

  api.get('/shifts/latest', {
    config: { access: 'member' },
    schema: { response: { 200: latestShiftSchema } },
    handler: ({ caller }) => readLatestShift(db, caller),
  });

  api.get('/shifts/to-review', {
    config: { access: 'manager' },
    schema: { response: { 200: listOf(namedShiftSchema) } },
    handler: async ({ caller }) => wholeList(await listShiftsToReview(db, caller)),
  });

  api.get('/shifts/:id', {
    config: { access: 'member' },
    schema: { params: idParamsSchema, response: { 200: shiftDetailSchema } },
    handler: ({ caller, params }) => readShift(db, caller, params.id),
  });

  api.post('/shifts', {
    config: { access: 'manager' },
    schema: { body: newShiftSchema, response: { 200: shiftSchema } },
    handler: (request) =>
      createOnce(db, request, (trx) =>
        addShift({ ...services, db: trx }, request.caller, request.body),
      ),
  });

  api.patch('/shifts/:id', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, body: shiftChangesSchema, response: { 200: shiftSchema } },
    handler: ({ caller, params, body }) => correctShift(services, caller, params.id, body),
  });

  api.post('/shifts/:id/confirm', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, response: { 200: shiftSchema } },
    handler: ({ caller, params }) => confirmShift(db, caller, params.id),
  });

  api.post('/shifts/:id/void', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, body: voidingSchema, response: { 200: shiftSchema } },
    handler: ({ caller, params, body }) => voidShift(services, caller, params.id, body),
  });

  api.get('/board', {
    config: { access: 'manager' },
    schema: { response: { 200: listOf(boardEntrySchema) } },
    handler: async ({ caller }) => wholeList(await readBoard(db, caller)),
  });

  api.get('/board/groups', {
    config: { access: 'manager' },
    schema: { response: { 200: listOf(boardGroupSchema) } },
    handler: async ({ caller }) => wholeList(await readBoardGroups(db, caller)),
  });
}
