import { emptyReplySchema } from '@tikir/core/contract/common';
import {
  cellParamsSchema,
  dayOffSchema,
  filledSchema,
  newSlotSchema,
  scheduleSchema,
  slotSchema,
  weekSchema,
} from '@tikir/core/contract/schedule';
import type { Services } from '../../context/services';
import type { Api } from '../../http/api';
import { copyLastWeek } from './copyLastWeek';
import { clearCell, fillCell } from './editCell';
import { giveEveryoneDayOff } from './giveEveryoneDayOff';
import { readSchedule } from './readSchedule';

export function scheduleRoutes(api: Api, { db }: Services): void {
  api.get('/schedule', {
    config: { access: 'member' },
    schema: { querystring: weekSchema, response: { 200: scheduleSchema } },
    handler: ({ caller, query }) => readSchedule(db, caller, query.week),
  });

  api.put('/schedule/:memberId/:date', {
    config: { access: 'manager' },
    schema: { params: cellParamsSchema, body: newSlotSchema, response: { 200: slotSchema } },
    handler: ({ caller, params, body }) => fillCell(db, caller, params, body),
  });

  api.delete('/schedule/:memberId/:date', {
    config: { access: 'manager' },
    schema: { params: cellParamsSchema, response: { 200: emptyReplySchema } },
    handler: async ({ caller, params }) => {
      await clearCell(db, caller, params);
      return {};
    },
  });

  api.post('/schedule/day-off', {
    config: { access: 'manager' },
    schema: { body: dayOffSchema, response: { 200: filledSchema } },
    handler: ({ caller, body }) => giveEveryoneDayOff(db, caller, body.date),
  });

  api.post('/schedule/copy-last-week', {
    config: { access: 'manager' },
    schema: { body: weekSchema, response: { 200: filledSchema } },
    handler: ({ caller, body }) => copyLastWeek(db, caller, body.week),
  });
}
