import {
  inboxQuerySchema,
  inboxSchema,
  readMessagesSchema,
  unreadSchema,
} from '@tikir/core/contract/messages';
import type { Services } from '../../context/services';
import type { Api } from '../../http/api';
import { countUnread, listInbox, markRead } from './inbox';

export function inboxRoutes(api: Api, { db }: Services): void {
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
}
