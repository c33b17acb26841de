import { listOf } from '@tikir/core/contract/common';
import {
  itemisedTaskReportSchema,
  logLineSchema,
  taskLogQuerySchema,
  taskReportQuerySchema,
  taskReportSchema,
} from '@tikir/core/contract/taskReport';
import {
  timeReportQuerySchema,
  timeReportSchema,
  timesheetSchema,
} from '@tikir/core/contract/timeReport';
import type { Services } from '../../context/services';
import type { Api } from '../../http/api';
import { readTaskLog } from './readTaskLog';
import { readItemisedTaskReport, readTaskReport } from './readTaskReport';
import { readTimeReport, readTimesheet } from './readTimeReport';

export function reportRoutes(api: Api, { db }: Services): void {
  // A tick that arrives between two queries must not set the totals, people and lines at odds.
  const snapshot = db.transaction().setIsolationLevel('repeatable read');

  api.get('/reports/tasks', {
    config: { access: 'manager' },
    schema: { querystring: taskReportQuerySchema, response: { 200: taskReportSchema } },
    handler: ({ caller, query }) =>
      snapshot.execute((trx) => readTaskReport(trx, caller.workspace.id, query)),
  });

  api.get('/reports/tasks/itemised', {
    config: { access: 'manager' },
    schema: { querystring: taskReportQuerySchema, response: { 200: itemisedTaskReportSchema } },
    handler: ({ caller, query }) =>
      snapshot.execute((trx) => readItemisedTaskReport(trx, caller.workspace, query)),
  });

  api.get('/reports/tasks/log', {
    config: { access: 'manager' },
    schema: { querystring: taskLogQuerySchema, response: { 200: listOf(logLineSchema) } },
    handler: ({ caller, query }) =>
      snapshot.execute((trx) => readTaskLog(trx, caller.workspace, query)),
  });

  api.get('/timesheet', {
    config: { access: 'member' },
    schema: { querystring: timeReportQuerySchema, response: { 200: timesheetSchema } },
    handler: ({ caller, query }) => readTimesheet(db, caller, query),
  });

  api.get('/reports/time', {
    config: { access: 'manager' },
    schema: { querystring: timeReportQuerySchema, response: { 200: timeReportSchema } },
    // It is built field by field, so there is nothing to trim from its thousands of days.
    serializerCompiler: () => JSON.stringify,
    handler: ({ caller, query }) => readTimeReport(db, caller, query),
  });
}
