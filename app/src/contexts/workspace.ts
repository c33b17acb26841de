import type { Day } from '@tikir/core/calendar/days';
import type { Membership } from '@tikir/core/contract/accounts';
import { createContext, useContext } from 'react';

export interface OpenWorkspace extends Membership {
  isManager: boolean;
  /** The workspace's working day. */
  today: Day;
}

export const WorkspaceContext = createContext<OpenWorkspace | null>(null);

/** The open workspace, and who the signed-in person is in it. */
export function useWorkspace(): OpenWorkspace {
  const open = useContext(WorkspaceContext);
  if (!open) throw new Error('useWorkspace is for screens inside a workspace');
  return open;
}
