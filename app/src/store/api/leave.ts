import type { List } from '@tikir/core/contract/common';
import type {
  Decline,
  Leave,
  LeaveQuery,
  NewLeave,
  PendingCount,
  TakeBack,
} from '@tikir/core/contract/leave';
import {
  api,
  BY_CURSOR,
  creating,
  EVERY_READ,
  readingActions,
  writing,
  type Creation,
} from './api';

export const {
  useLeaveInfiniteQuery,
  usePendingLeaveQuery,
  useRequestLeaveMutation,
  useApproveLeaveMutation,
  useDeclineLeaveMutation,
  useTakeLeaveBackMutation,
  useCancelLeaveMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    leave: build.infiniteQuery<List<Leave>, LeaveQuery, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: '/leave',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: EVERY_READ,
    }),
    pendingLeave: build.query<PendingCount, void>(
      readingActions(() => ({ url: '/leave/pending' })),
    ),
    requestLeave: build.mutation<Leave, Creation<NewLeave>>(creating('/leave')),
    approveLeave: build.mutation<Leave, string>(
      writing((id) => ({ method: 'POST', url: `/leave/${id}/approve` })),
    ),
    declineLeave: build.mutation<Leave, Decline & { id: string }>(
      writing(({ id, ...body }) => ({ method: 'POST', url: `/leave/${id}/decline`, body })),
    ),
    takeLeaveBack: build.mutation<Leave, TakeBack & { id: string }>(
      writing(({ id, ...body }) => ({ method: 'POST', url: `/leave/${id}/take-back`, body })),
    ),
    cancelLeave: build.mutation<Leave, string>(
      writing((id) => ({ method: 'POST', url: `/leave/${id}/cancel` })),
    ),
  }),
});
