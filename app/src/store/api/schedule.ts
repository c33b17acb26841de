import type {
  CellParams,
  DayOff,
  Filled,
  NewSlot,
  Schedule,
  Slot,
  Week,
} from '@tikir/core/contract/schedule';
import { api, reading, writing } from './api';

export const {
  useScheduleQuery,
  useLazyScheduleQuery,
  useGiveDayOffMutation,
  useFillCellMutation,
  useClearCellMutation,
  useCopyLastWeekMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    schedule: build.query<Schedule, Week>(reading((params) => ({ url: '/schedule', params }))),
    fillCell: build.mutation<Slot, CellParams & NewSlot>(
      writing(({ memberId, date, ...body }) => ({
        method: 'PUT',
        url: `/schedule/${memberId}/${date}`,
        body,
      })),
    ),
    clearCell: build.mutation<object, CellParams>(
      writing(({ memberId, date }) => ({ method: 'DELETE', url: `/schedule/${memberId}/${date}` })),
    ),
    giveDayOff: build.mutation<Filled, DayOff>(
      writing((body) => ({ method: 'POST', url: '/schedule/day-off', body })),
    ),
    copyLastWeek: build.mutation<Filled, Week>(
      writing((body) => ({ method: 'POST', url: '/schedule/copy-last-week', body })),
    ),
  }),
});
