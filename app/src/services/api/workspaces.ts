import type { NewWorkspace, Workspace, WorkspaceChanges } from '@tikir/core/contract/workspaces';
import { api, writing } from './api';

export const { useCreateWorkspaceMutation, useChangeWorkspaceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    createWorkspace: build.mutation<Workspace, NewWorkspace>(
      writing((body) => ({ method: 'POST', url: '/workspaces', body })),
    ),
    changeWorkspace: build.mutation<Workspace, WorkspaceChanges & { id: string }>(
      writing(({ id, ...body }) => ({ method: 'PATCH', url: `/workspaces/${id}`, body })),
    ),
  }),
});
