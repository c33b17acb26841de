import { listOf, pageQuerySchema } from '@tikir/core/contract/common';
import {
  branchStatusSchema,
  clientDaySchema,
  overviewSchema,
  summarySchema,
} from '@tikir/core/contract/summary';
import type { Services } from '../../context/services';
import { wholeList } from '../../db/pages';
import type { Api } from '../../http/api';
import { listBranchStatus } from './listBranchStatus';
import { listClientDays } from './listClientDays';
import { readOverview } from './readOverview';
import { readSummary } from './readSummary';

export function summaryRoutes(api: Api, { db, clock }: Services): void {
  api.get('/reminders/summary', {
    config: { access: 'manager' },
    schema: { response: { 200: summarySchema } },
    handler: ({ caller }) => readSummary(db, caller),
  });

  api.get('/overview', {
    config: { access: 'manager' },
    schema: { response: { 200: overviewSchema } },
    handler: ({ caller }) => readOverview(db, caller),
  });

  api.get('/overview/clients', {
    config: { access: 'manager' },
    schema: { querystring: pageQuerySchema, response: { 200: listOf(clientDaySchema) } },
    handler: ({ caller, query }) => listClientDays(db, caller, query.cursor),
  });

  api.get('/overview/branches', {
    config: { access: 'user' },
    schema: { response: { 200: listOf(branchStatusSchema) } },
    handler: async ({ session }) =>
      wholeList(await listBranchStatus(db, session.userId, clock.now())),
  });
}
