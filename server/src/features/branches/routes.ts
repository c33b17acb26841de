import { branchAdditionSchema, branchPersonSchema } from '@tikir/core/contract/branches';
import { listOf } from '@tikir/core/contract/common';
import { memberSchema } from '@tikir/core/contract/members';
import type { Services } from '../../context/services';
import { wholeList } from '../../db/pages';
import { createOnce } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { addFromBranch } from './addFromBranch';
import { listBranchPeople } from './listBranchPeople';

export function branchRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/branches/people', {
    config: { access: 'manager' },
    schema: { response: { 200: listOf(branchPersonSchema) } },
    handler: async ({ caller }) => wholeList(await listBranchPeople(db, caller)),
  });

  api.post('/branches/people', {
    config: { access: 'manager' },
    schema: { body: branchAdditionSchema, response: { 200: memberSchema } },
    handler: (request) =>
      createOnce(db, request, (trx) =>
        addFromBranch({ ...services, db: trx }, request.caller, request.body),
      ),
  });
}
