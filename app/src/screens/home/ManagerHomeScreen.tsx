import type { ReactNode } from 'react';
import { UnreadAnnouncements } from '../../components/announcements/UnreadAnnouncements';
import { Section } from '../../components/common/Section';
import { GettingStarted } from '../../components/home/GettingStarted';
import { Invitations } from '../../components/home/Invitations';
import { Shortcuts } from '../../components/home/Shortcuts';
import { PendingLeave } from '../../components/leave/PendingLeave';
import { OpenTasksCard } from '../../components/reminders/OpenTasksCard';
import { StatusBoard } from '../../components/shifts/StatusBoard';
import { TaskList } from '../../components/tasks/TaskList';
import { useWorkspace } from '../../contexts/workspace';
import { useOwnLines } from '../../hooks/useOwnLines';
import { useT } from '../../hooks/useStore';

export function ManagerHomeScreen(): ReactNode {
  const t = useT();
  const { forClients } = useWorkspace().workspace;
  const ownLines = useOwnLines().currentData ?? [];
  const header = (
    <>
      <GettingStarted />
      <Invitations />
      <PendingLeave />
      <UnreadAnnouncements />
      <OpenTasksCard />
      {!forClients && <StatusBoard />}
      <Shortcuts />
      {ownLines.length > 0 && <Section title={t('home.yourTasks')} />}
    </>
  );
  return <TaskList lines={ownLines} header={header} />;
}
