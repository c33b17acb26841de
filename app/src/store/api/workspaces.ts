import { MINUTE_MS } from '@tikir/core/calendar/instants';
import type { List } from '@tikir/core/contract/common';
import type {
  NewWorkspace,
  Workspace,
  WorkspaceChanges,
  WorkspaceDeletion,
} from '@tikir/core/contract/workspaces';
import { api, creating, reading, writing, type Creation } from './api';

export const {
  useManagedAloneQuery,
  useCreateWorkspaceMutation,
  useChangeWorkspaceMutation,
  useDeleteWorkspaceMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    managedAlone: build.query<List<Workspace>, void>(
      reading(() => ({ url: '/workspaces/managed-alone' })),
    ),
    createWorkspace: build.mutation<Workspace, Creation<NewWorkspace>>(creating('/workspaces')),
    changeWorkspace: build.mutation<Workspace, WorkspaceChanges & { id: string }>(
      writing(({ id, ...body }) => ({ method: 'PATCH', url: `/workspaces/${id}`, body })),
    ),
    deleteWorkspace: build.mutation<object, WorkspaceDeletion & { id: string }>(
      writing(({ id, ...body }) => ({
        method: 'DELETE',
        url: `/workspaces/${id}`,
        workspaceId: id,
        body,
        timeoutMs: 5 * MINUTE_MS,
      })),
    ),
  }),
});
