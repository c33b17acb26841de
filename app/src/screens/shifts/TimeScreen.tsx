import type { ReactNode } from 'react';
import { TeamHours } from '../../components/shifts/TeamHours';
import { Timesheet } from '../../components/shifts/Timesheet';
import { useWorkspace } from '../../contexts/workspace';

export function TimeScreen(): ReactNode {
  return useWorkspace().isManager ? <TeamHours /> : <Timesheet />;
}
