import type { List } from '@tikir/core/contract/common';
import type { ListedNote, NotesQuery, SeenNotes, UnseenNotes } from '@tikir/core/contract/notes';
import { api, BY_CURSOR, readingActions, READS_OF_ACTIONS } from './api';

export const { useNotesInfiniteQuery, useUnseenNotesQuery, useMarkNotesSeenMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      notes: build.infiniteQuery<List<ListedNote>, NotesQuery, string | null>({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) => ({
          url: '/notes',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: READS_OF_ACTIONS,
      }),
      unseenNotes: build.query<UnseenNotes, void>(readingActions(() => ({ url: '/notes/unseen' }))),
      markNotesSeen: build.mutation<object, SeenNotes>({
        query: (body) => ({ method: 'POST', url: '/notes/seen', body }),
        invalidatesTags: READS_OF_ACTIONS,
      }),
    }),
  });
