import type { List } from '@tikir/core/contract/common';
import type {
  ItemisedTaskReport,
  LogLine,
  TaskLogQuery,
  TaskReport,
  TaskReportQuery,
} from '@tikir/core/contract/taskReport';
import type { TimeReport, TimeReportQuery, Timesheet } from '@tikir/core/contract/timeReport';
import { api, BY_CURSOR, readingActions, READS_OF_ACTIONS } from './api';

export const {
  useTaskReportQuery,
  useTaskLogInfiniteQuery,
  useWholeTaskLogQuery,
  useTaskLogForPdfMutation,
  useTaskReportForPdfMutation,
  useTimeReportQuery,
  useTimesheetQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    taskReport: build.query<TaskReport, TaskReportQuery>(
      readingActions((params) => ({ url: '/reports/tasks', params })),
    ),
    taskLog: build.infiniteQuery<List<LogLine>, TaskLogQuery, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: '/reports/tasks/log',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: READS_OF_ACTIONS,
    }),
    wholeTaskLog: build.query<List<LogLine>, TaskLogQuery>(
      readingActions((params) => ({ url: '/reports/tasks/log', params, allPages: true })),
    ),
    // Mutations, so that a PDF's lines are read once and are not kept fresh afterwards.
    taskLogForPdf: build.mutation<List<LogLine>, TaskLogQuery>({
      query: (params) => ({ url: '/reports/tasks/log', params }),
    }),
    taskReportForPdf: build.mutation<ItemisedTaskReport, TaskReportQuery>({
      query: (params) => ({ url: '/reports/tasks/itemised', params }),
    }),
    timeReport: build.query<TimeReport, TimeReportQuery>(
      readingActions((params) => ({ url: '/reports/time', params })),
    ),
    timesheet: build.query<Timesheet, TimeReportQuery>(
      readingActions((params) => ({ url: '/timesheet', params })),
    ),
  }),
});
