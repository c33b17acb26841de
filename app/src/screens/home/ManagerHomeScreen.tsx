import type { ReactNode } from 'react';
import { UnreadAnnouncementsCard } from '../../components/announcements/UnreadAnnouncementsCard';
import { Column } from '../../components/common/Layout';
import { ClientRows } from '../../components/home/ClientRows';
import { GettingStarted } from '../../components/home/GettingStarted';
import { Invitations } from '../../components/home/Invitations';
import { LookBack } from '../../components/home/LookBack';
import { NeedsYou } from '../../components/home/NeedsYou';
import { Shortcuts } from '../../components/home/Shortcuts';
import { TodayByList } from '../../components/home/TodayByList';
import { byUrgency, progressOf } from '../../components/instances/arrange';
import { DayProgress } from '../../components/instances/DayProgress';
import { TaskList } from '../../components/instances/TaskList';
import { StatusBoard } from '../../components/shifts/StatusBoard';
import { useWorkspace } from '../../contexts/workspace';
import { useOwnLines } from '../../hooks/useOwnLines';
import { useT } from '../../hooks/useStore';
import { useOverviewQuery } from '../../store/api/summary';

/** Answers "what needs me?" */
export function ManagerHomeScreen(): ReactNode {
  const t = useT();
  const { forClients } = useWorkspace().workspace;
  const { overview } = useOverviewQuery(undefined, {
    // Or each refresh, even one that changes nothing, would draw all of Home twice.
    selectFromResult: ({ currentData }) => ({ overview: currentData }),
  });
  // A manager holds a copy of every on-shift task, and finds the other shifts' under Tasks.
  const ownLines = (useOwnLines().currentData ?? []).filter(({ instance }) => instance.onDuty);

  const header = (
    <>
      {overview && (
        <>
          <GettingStarted {...overview} />
          <NeedsYou overview={overview} />
          <UnreadAnnouncementsCard />
          {!forClients && <TodayByList overview={overview} />}
          <LookBack {...overview} />
        </>
      )}
      {forClients ? <ClientRows /> : <StatusBoard />}
      <DayProgress title={t('home.yourTasks')} {...progressOf(ownLines)} />
    </>
  );
  const rest = (
    <Column>
      {overview?.hasTasks && overview.hasPeople && <Invitations />}
      <Shortcuts />
    </Column>
  );
  return <TaskList lines={ownLines} arrange={byUrgency} header={header} afterItems={rest} />;
}
