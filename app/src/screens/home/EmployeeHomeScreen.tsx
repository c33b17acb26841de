import type { ReactNode } from 'react';
import { UnreadAnnouncements } from '../../components/announcements/UnreadAnnouncements';
import { Invitations } from '../../components/home/Invitations';
import { ClockCard } from '../../components/shifts/ClockCard';
import { OwnTaskList } from '../../components/tasks/OwnTaskList';

export function EmployeeHomeScreen(): ReactNode {
  return (
    <OwnTaskList>
      <ClockCard />
      <Invitations />
      <UnreadAnnouncements />
    </OwnTaskList>
  );
}
