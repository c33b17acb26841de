import type { Instance } from '@tikir/core/contract/instances';
import { useWorkspace } from '../contexts/workspace';
import { useMembersQuery } from '../store/api/members';
import { useTasksQuery } from '../store/api/tasks';
import { selectOverlay } from '../store/queue/overlayInstances';
import { selectAgenda } from '../store/state/selectors';
import { personLines, teamLines, type TaskLine } from './taskLines';
import { useMoment } from './useMoment';
import { useAppSelector } from './useStore';

/** Makes rows of instances that came with something else: a message, or a person's or task's page. */
export function useLinesOf(): (instances: Instance[]) => TaskLine[] {
  const { isManager, member } = useWorkspace();
  const moment = useMoment();
  const ownTasks = useAppSelector(selectAgenda)?.tasks;
  const overlay = useAppSelector(selectOverlay);
  const tasks = useTasksQuery(undefined, { skip: !isManager }).currentData?.items;
  const members = useMembersQuery(undefined, { skip: !isManager }).currentData?.items;

  return (instances) => {
    const shown = instances.map(overlay);
    const areOwn = instances.every(({ memberId }) => memberId === member.id);
    if (areOwn) return personLines(shown, tasks ?? ownTasks ?? [], moment);
    // A sheet opened on a row that lacked its names would ask "Who did it?" over blank choices.
    return tasks && members ? teamLines(shown, tasks, members, moment) : [];
  };
}
