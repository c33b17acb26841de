import { accountSchema } from '@tikir/core/contract/accounts';
import { memberSchema } from '@tikir/core/contract/members';
import {
  inboxQuerySchema,
  inboxSchema,
  pushRegistrationSchema,
  pushSettingSchema,
  readMessagesSchema,
  unreadSchema,
} from '@tikir/core/contract/messages';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { readAccount } from '../accounts/readAccount';
import { countUnread, listInbox, markRead } from './inbox';
import { registerDevice } from './pushDevices';

export function messageRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/inbox', {
    config: { access: 'member' },
    schema: { querystring: inboxQuerySchema, response: { 200: inboxSchema } },
    handler: ({ caller, query }) => listInbox(db, caller, query.cursor),
  });

  api.get('/inbox/unread', {
    config: { access: 'member' },
    schema: { response: { 200: unreadSchema } },
    handler: ({ caller }) => countUnread(db, caller),
  });

  api.post('/inbox/read', {
    config: { access: 'member' },
    schema: { body: readMessagesSchema, response: { 200: unreadSchema } },
    handler: ({ caller, body }) => markRead(db, caller, body),
  });

  api.post('/push/register', {
    config: { access: 'user' },
    schema: { body: pushRegistrationSchema, response: { 200: accountSchema } },
    handler: async ({ session, body }) => {
      await registerDevice(services, session, body.deviceToken);
      return readAccount(services, session);
    },
  });

  api.put('/push/setting', {
    config: { access: 'member' },
    schema: { body: pushSettingSchema, response: { 200: memberSchema } },
    handler: async ({ caller, body }) => {
      await db.updateTable('members').set(body).where('id', '=', caller.member.id).execute();
      return { ...caller.member, ...body };
    },
  });
}
