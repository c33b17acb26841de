import type { ReactNode } from 'react';
import { TeamHours } from '../../components/shifts/TeamHours';
import { TimesheetPage } from '../../components/shifts/TimesheetPage';
import { useWorkspace } from '../../contexts/workspace';

export function TimeScreen(): ReactNode {
  return useWorkspace().isManager ? <TeamHours /> : <TimesheetPage />;
}
