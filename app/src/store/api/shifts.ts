import type { BoardEntry, BoardGroup } from '@tikir/core/contract/board';
import type { List } from '@tikir/core/contract/common';
import type {
  NamedShift,
  NewShift,
  Shift,
  ShiftChanges,
  ShiftDetail,
  Voiding,
} from '@tikir/core/contract/shifts';
import { api, creating, readingActions, writing, type Creation } from './api';

export const {
  useBoardQuery,
  useBoardGroupsQuery,
  useShiftsToReviewQuery,
  useShiftQuery,
  useAddShiftMutation,
  useCorrectShiftMutation,
  useConfirmShiftMutation,
  useVoidShiftMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    board: build.query<List<BoardEntry>, void>(readingActions(() => ({ url: '/board' }))),
    boardGroups: build.query<List<BoardGroup>, void>(
      readingActions(() => ({ url: '/board/groups' })),
    ),
    shiftsToReview: build.query<List<NamedShift>, void>(
      readingActions(() => ({ url: '/shifts/to-review' })),
    ),
    shift: build.query<ShiftDetail, string>(
      readingActions((id) => ({ url: `/shifts/${encodeURIComponent(id)}` })),
    ),
    addShift: build.mutation<Shift, Creation<NewShift>>(creating('/shifts')),
    correctShift: build.mutation<Shift, ShiftChanges & { id: string }>(
      writing(({ id, ...body }) => ({ method: 'PATCH', url: `/shifts/${id}`, body })),
    ),
    voidShift: build.mutation<Shift, Voiding & { id: string }>(
      writing(({ id, ...body }) => ({ method: 'POST', url: `/shifts/${id}/void`, body })),
    ),
    confirmShift: build.mutation<Shift, string>(
      writing((id) => ({ method: 'POST', url: `/shifts/${id}/confirm` })),
    ),
  }),
});
