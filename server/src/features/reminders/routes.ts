import { emptyReplySchema, listOf } from '@tikir/core/contract/common';
import {
  deliveryLogEntrySchema,
  deliveryLogQuerySchema,
  phonePlanReportSchema,
  reachSchema,
  remindNowSchema,
  snoozedSchema,
  snoozeInputSchema,
} from '@tikir/core/contract/reminders';
import type { Services } from '../../context/services';
import { wholeList } from '../../db/pages';
import { actionKeyOf } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { runOnce } from '../../locking/runOnce';
import { listDeliveryLog } from './listDeliveryLog';
import { listReach, savePhonePlan } from './phonePlans';
import { remindNow } from './remindNow';
import { sendTestReminder } from './sendTestReminder';
import { snooze } from './snooze';

export function reminderRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.post('/reminders/snooze', {
    config: { access: 'member' },
    schema: { body: snoozeInputSchema, response: { 200: snoozedSchema } },
    handler: (request) =>
      runOnce(db, request.caller, actionKeyOf(request), (trx) =>
        snooze(trx, request.caller, request.body),
      ),
  });

  api.post('/reminders/now', {
    config: { access: 'manager' },
    schema: { body: remindNowSchema, response: { 200: emptyReplySchema } },
    handler: async ({ caller, body }) => {
      await remindNow(services, caller, body);
      return {};
    },
  });

  api.post('/reminders/test', {
    config: { access: 'member' },
    schema: { response: { 200: emptyReplySchema } },
    handler: async ({ caller }) => {
      await sendTestReminder(services, caller);
      return {};
    },
  });

  api.put('/reminders/phone-plan', {
    config: { access: 'member' },
    schema: { body: phonePlanReportSchema, response: { 200: emptyReplySchema } },
    handler: async ({ caller, session, body }) => {
      await savePhonePlan(db, caller, session, body);
      return {};
    },
  });

  api.get('/reminders/reach', {
    config: { access: 'manager' },
    schema: { response: { 200: listOf(reachSchema) } },
    handler: async ({ caller }) => wholeList(await listReach(services, caller)),
  });

  api.get('/reminders/log', {
    config: { access: 'member' },
    schema: {
      querystring: deliveryLogQuerySchema,
      response: { 200: listOf(deliveryLogEntrySchema) },
    },
    handler: ({ caller, query }) => listDeliveryLog(db, caller, query),
  });
}
