import type { ReactNode } from 'react';
import { UnreadAnnouncementsCard } from '../../components/announcements/UnreadAnnouncementsCard';
import { Invitations } from '../../components/home/Invitations';
import { byUrgency } from '../../components/instances/arrange';
import { LeftFromShift } from '../../components/instances/LeftFromShift';
import { OwnTaskList } from '../../components/instances/OwnTaskList';
import { FromLastShift } from '../../components/notes/FromLastShift';
import { ClockCard } from '../../components/shifts/ClockCard';
import { ClockedInElsewhere } from '../../components/shifts/ClockedInElsewhere';
import { useT } from '../../hooks/useStore';

/** Answers "what do I do next?" */
export function EmployeeHomeScreen(): ReactNode {
  const t = useT();
  return (
    <OwnTaskList title={t('home.yourTasks')} arrange={byUrgency} afterItems={<Invitations />}>
      <ClockedInElsewhere />
      <ClockCard compact />
      <LeftFromShift />
      <UnreadAnnouncementsCard />
      <FromLastShift />
    </OwnTaskList>
  );
}
