import { instancesOn } from '@tikir/core/instances/instancesOn';
import { useMemo } from 'react';
import { selectWithQueue } from '../store/queue/overlayInstances';
import { selectAgenda } from '../store/state/selectors';
import type { Loadable } from './loadable';
import { personLines, type TaskLine } from './taskLines';
import { useMoment } from './useMoment';
import { useAppSelector } from './useStore';
import { useStored } from './useStored';

/** The signed-in person's current tasks. They come from the stored agenda, so they need no network. */
export function useOwnLines(): Loadable<TaskLine[]> {
  const moment = useMoment();
  const stored = useAppSelector(selectAgenda);
  const withQueue = useAppSelector(selectWithQueue);
  return useStored(
    useMemo(
      () =>
        stored &&
        personLines(instancesOn(withQueue(stored, moment.now), moment.today), stored.tasks, moment),
      [stored, withQueue, moment],
    ),
  );
}
