import type { ReactNode } from 'react';
import { UnreadAnnouncementsCard } from '../../components/announcements/UnreadAnnouncementsCard';
import { Invitations } from '../../components/home/Invitations';
import { FromLastShift } from '../../components/notes/FromLastShift';
import { ClockCard } from '../../components/shifts/ClockCard';
import { byUrgency } from '../../components/tasks/arrange';
import { LeftFromShift } from '../../components/tasks/LeftFromShift';
import { OwnTaskList } from '../../components/tasks/OwnTaskList';
import { useT } from '../../hooks/useStore';

/** Answers "what do I do next?" */
export function EmployeeHomeScreen(): ReactNode {
  const t = useT();
  return (
    <OwnTaskList title={t('home.yourTasks')} arrange={byUrgency} afterItems={<Invitations />}>
      <ClockCard compact />
      <LeftFromShift />
      <UnreadAnnouncementsCard />
      <FromLastShift />
    </OwnTaskList>
  );
}
