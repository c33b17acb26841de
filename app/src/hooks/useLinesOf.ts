import { byId } from '@tikir/core/collections';
import type { Instance } from '@tikir/core/contract/instances';
import { personLines, type TaskLine } from '../components/tasks/lines';
import { useWorkspace } from '../contexts/workspace';
import { useTasksQuery } from '../services/api/tasks';
import { newerOf } from '../store/confirmed';
import { selectOverlay } from '../store/queue/overlay';
import { selectAgenda } from '../store/selectors';
import { useAppSelector } from './useStore';

/** Makes rows of instances that came with something else: a message, or a person's or task's page. */
export function useLinesOf(): (instances: Instance[]) => TaskLine[] {
  const { isManager } = useWorkspace();
  const agenda = useAppSelector(selectAgenda);
  const overlay = useAppSelector(selectOverlay);
  const allTasks = useTasksQuery(undefined, { skip: !isManager }).currentData?.items;
  const stored = byId(agenda?.instances ?? []);

  const newest = (instance: Instance): Instance => newerOf(instance, stored.get(instance.id));
  return (instances) =>
    personLines(instances.map(newest).map(overlay), allTasks ?? agenda?.tasks ?? []);
}
