import { emptyReplySchema, listOf } from '@tikir/core/contract/common';
import {
  listedNoteSchema,
  notesQuerySchema,
  seenNotesSchema,
  unseenNotesSchema,
} from '@tikir/core/contract/notes';
import type { Services } from '../../context/services';
import type { Api } from '../../http/api';
import { listNotes, markNotesSeen, readUnseenNotes } from './listNotes';

export function noteRoutes(api: Api, { db }: Services): void {
  api.get('/notes', {
    config: { access: 'member' },
    schema: { querystring: notesQuerySchema, response: { 200: listOf(listedNoteSchema) } },
    handler: ({ caller, query }) => listNotes(db, caller, query),
  });

  api.get('/notes/unseen', {
    config: { access: 'member' },
    schema: { response: { 200: unseenNotesSchema } },
    handler: ({ caller }) => readUnseenNotes(db, caller),
  });

  api.post('/notes/seen', {
    config: { access: 'member' },
    schema: { body: seenNotesSchema, response: { 200: emptyReplySchema } },
    handler: async ({ caller, body }) => {
      await markNotesSeen(db, caller, body);
      return {};
    },
  });
}
