import type { List } from '@tikir/core/contract/common';
import type { BranchStatus, ClientDay, DayOverview, Summary } from '@tikir/core/contract/summary';
import { api, BY_CURSOR, reading, readingActions, READS_OF_ACTIONS } from './api';

export const {
  useSummaryQuery,
  useOverviewQuery,
  useClientDaysInfiniteQuery,
  useBranchStatusQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    summary: build.query<Summary, void>(readingActions(() => ({ url: '/reminders/summary' }))),
    overview: build.query<DayOverview, void>(readingActions(() => ({ url: '/overview' }))),
    clientDays: build.infiniteQuery<List<ClientDay>, void, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/overview/clients', params: { cursor: pageParam } }),
      providesTags: READS_OF_ACTIONS,
    }),
    branchStatus: build.query<List<BranchStatus>, void>(
      reading(() => ({ url: '/overview/branches' })),
    ),
  }),
});
