import type { List } from '@tikir/core/contract/common';
import type { InboxMessage, ReadMessages, Unread } from '@tikir/core/contract/messages';
import { api, READS_OF_ACTIONS, reading, writing } from './api';

export const { useInboxInfiniteQuery, useUnreadQuery, useMarkReadMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<List<InboxMessage>, void, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query: ({ pageParam }) => ({ url: '/inbox', params: { cursor: pageParam } }),
      providesTags: READS_OF_ACTIONS,
    }),
    unread: build.query<Unread, void>(reading(() => ({ url: '/inbox/unread' }))),
    markRead: build.mutation<Unread, ReadMessages>(
      writing((body) => ({ method: 'POST', url: '/inbox/read', body })),
    ),
  }),
});
