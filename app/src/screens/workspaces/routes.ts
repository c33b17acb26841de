import type { ScreenTable } from '../screenTable';
import { NewWorkspaceScreen } from './NewWorkspaceScreen';
import { WorkspaceSettingsScreen } from './WorkspaceSettingsScreen';

export type WorkspaceRoutes = { NewWorkspace: undefined; WorkspaceSettings: undefined };

export const workspaceScreens: ScreenTable<WorkspaceRoutes> = {
  NewWorkspace: {
    component: NewWorkspaceScreen,
    title: 'accounts.newWorkspace',
    path: 'workspaces/new',
  },
  WorkspaceSettings: {
    component: WorkspaceSettingsScreen,
    title: 'accounts.workspaceSettings',
    path: 'settings',
    managersOnly: true,
  },
};
