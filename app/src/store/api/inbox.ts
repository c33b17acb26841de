import type { List } from '@tikir/core/contract/common';
import type { InboxMessage, ReadMessages, Unread } from '@tikir/core/contract/messages';
import { api, BY_CURSOR, READS_OF_ACTIONS, READS_OF_INBOX } from './api';

export const { useInboxInfiniteQuery, useUnreadQuery, useMarkReadMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<List<InboxMessage>, void, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/inbox', params: { cursor: pageParam } }),
      providesTags: [...READS_OF_ACTIONS, ...READS_OF_INBOX],
    }),
    unread: build.query<Unread, void>({
      query: () => ({ url: '/inbox/unread' }),
      providesTags: READS_OF_INBOX,
    }),
    markRead: build.mutation<Unread, ReadMessages>({
      query: (body) => ({ method: 'POST', url: '/inbox/read', body }),
      invalidatesTags: READS_OF_INBOX,
    }),
  }),
});
