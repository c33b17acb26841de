import { emptyReplySchema, idParamsSchema, listOf } from '@tikir/core/contract/common';
import { roleSchema } from '@tikir/core/contract/members';
import { Refusal } from '@tikir/core/contract/refusal';
import {
  newWorkspaceSchema,
  typedNameSchema,
  workspaceChangesSchema,
  workspaceSchema,
} from '@tikir/core/contract/workspaces';
import type { Services } from '../../context/services';
import { wholeList } from '../../db/pages';
import { formKeyOf } from '../../http/actionKey';
import type { Api } from '../../http/api';
import { listManagedAlone } from '../accounts/listManagedAlone';
import { listMemberships } from '../accounts/readAccount';
import { createWorkspace } from './createWorkspace';
import { deleteWorkspace } from './deleteWorkspace';
import { updateWorkspace } from './updateWorkspace';

export function workspaceRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/workspaces', {
    config: { access: 'user' },
    schema: { response: { 200: listOf(workspaceSchema.extend({ role: roleSchema })) } },
    handler: async ({ session }) => {
      const memberships = await listMemberships(db, session.userId);
      return wholeList(
        memberships.map(({ workspace, member }) => ({ ...workspace, role: member.role })),
      );
    },
  });

  api.get('/workspaces/managed-alone', {
    config: { access: 'user' },
    schema: { response: { 200: listOf(workspaceSchema) } },
    handler: async ({ session }) => wholeList(await listManagedAlone(db, session.userId)),
  });

  api.post('/workspaces', {
    config: { access: 'user' },
    schema: { body: newWorkspaceSchema, response: { 200: workspaceSchema } },
    handler: (request) =>
      createWorkspace(services, request.session, request.body, formKeyOf(request)),
  });

  api.patch('/workspaces/:id', {
    config: { access: 'manager' },
    schema: {
      params: idParamsSchema,
      body: workspaceChangesSchema,
      response: { 200: workspaceSchema },
    },
    handler: ({ caller, params, body }) => {
      if (params.id !== caller.workspace.id) throw new Refusal('workspace_not_found');
      return updateWorkspace(db, caller, body);
    },
  });

  api.delete('/workspaces/:id', {
    config: { access: 'manager' },
    schema: { params: idParamsSchema, body: typedNameSchema, response: { 200: emptyReplySchema } },
    handler: async ({ caller, params, body }) => {
      if (params.id !== caller.workspace.id) throw new Refusal('workspace_not_found');
      await deleteWorkspace(services, caller.member, body);
      return {};
    },
  });
}
