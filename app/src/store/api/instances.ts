import type { List } from '@tikir/core/contract/common';
import type { Instance, InstanceDetail, InstanceQuery } from '@tikir/core/contract/instances';
import { api, BY_CURSOR, readingActions, READS_OF_ACTIONS, READS_OF_INBOX } from './api';

export const {
  useTeamTodayInfiniteQuery,
  useMarkOpenedMutation,
  useInstancesQuery,
  useInstanceQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    teamToday: build.infiniteQuery<List<Instance>, void, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/tasks/team', params: { cursor: pageParam } }),
      providesTags: READS_OF_ACTIONS,
    }),
    markOpened: build.mutation<object, string>({
      query: (id) => ({ method: 'POST', url: `/instances/${id}/opened` }),
      invalidatesTags: [...READS_OF_ACTIONS, ...READS_OF_INBOX],
    }),
    instances: build.query<List<Instance>, InstanceQuery>(
      readingActions((params) => ({ url: '/instances', params, allPages: true })),
    ),
    instance: build.query<InstanceDetail, string>(
      readingActions((id) => ({ url: `/instances/${encodeURIComponent(id)}` })),
    ),
  }),
});
