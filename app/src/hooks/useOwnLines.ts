import { instancesOn } from '@tikir/core/tasks/instancesOn';
import { useMemo } from 'react';
import { personLines, type TaskLine } from '../components/tasks/lines';
import { useWorkspace } from '../contexts/workspace';
import { selectOverlay } from '../store/queue/overlay';
import { selectAgenda } from '../store/selectors';
import type { Loadable } from './loadable';
import { useAppSelector } from './useStore';
import { useStored } from './useStored';

/** The signed-in person's current tasks. They come from the stored agenda, so they need no network. */
export function useOwnLines(): Loadable<TaskLine[]> {
  const { today } = useWorkspace();
  const agenda = useAppSelector(selectAgenda);
  const overlay = useAppSelector(selectOverlay);
  return useStored(
    useMemo(
      () => agenda && personLines(instancesOn(agenda, today).map(overlay), agenda.tasks),
      [agenda, overlay, today],
    ),
  );
}
