import type {
  ItemisedTaskReport,
  TaskReport,
  TaskReportQuery,
} from '@tikir/core/contract/taskReport';
import type { TimeReport, TimeReportQuery, Timesheet } from '@tikir/core/contract/timeReport';
import { api, readingActions } from './api';

export const {
  useTaskReportQuery,
  useItemisedTaskReportQuery,
  useTaskReportForPdfMutation,
  useTimeReportQuery,
  useTimesheetQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    taskReport: build.query<TaskReport, TaskReportQuery>(
      readingActions((params) => ({ url: '/reports/tasks', params })),
    ),
    itemisedTaskReport: build.query<ItemisedTaskReport, TaskReportQuery>(
      readingActions((params) => ({ url: '/reports/tasks/itemised', params })),
    ),
    // A mutation, so that everyone's lines are read once and are not kept fresh afterwards.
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
