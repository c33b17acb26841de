import { useMemo } from 'react';
import { teamLines, type TaskLine } from '../components/tasks/lines';
import { useWorkspace } from '../contexts/workspace';
import { useTeamTodayQuery } from '../services/api/instances';
import { useMembersQuery } from '../services/api/members';
import { useTasksQuery } from '../services/api/tasks';
import { selectOverlay } from '../store/queue/overlay';
import { allOf, type Loadable } from './loadable';
import { useLive } from './useLive';
import { useAppSelector } from './useStore';

/** Everyone's current tasks, for a manager. */
export function useTeamLines(): Loadable<TaskLine[]> {
  const { today } = useWorkspace();
  const overlay = useAppSelector(selectOverlay);
  const all = allOf({
    instances: useTeamTodayQuery(undefined, useLive()),
    tasks: useTasksQuery(),
    members: useMembersQuery(),
  });
  const { instances, tasks, members } = all.currentData ?? {};

  const lines = useMemo(() => {
    if (!instances || !tasks || !members) return undefined;
    const current = instances.items.filter(({ periodEnd }) => periodEnd >= today);
    return teamLines(current.map(overlay), tasks.items, members.items);
  }, [instances, tasks, members, overlay, today]);
  return { ...all, currentData: lines };
}
