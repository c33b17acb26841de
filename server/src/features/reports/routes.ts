import {
  itemisedTaskReportSchema,
  taskReportQuerySchema,
  taskReportSchema,
} from '@tikir/core/contract/taskReport';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { readItemisedTaskReport, readTaskReport } from './readTaskReport';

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
      snapshot.execute((trx) => readItemisedTaskReport(trx, caller.workspace.id, query)),
  });
}
