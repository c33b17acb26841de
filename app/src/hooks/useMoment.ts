import type { Moment } from '@tikir/core/calendar/workingDay';
import { useMemo } from 'react';
import { useWorkspace } from '../contexts/workspace';
import { useAppSelector } from './useStore';

/** The open workspace at the present minute. */
export function useMoment(): Moment {
  const { workspace, today } = useWorkspace();
  const now = useAppSelector(({ session }) => session.minute);
  return useMemo(() => ({ workspace, now, today }), [workspace, now, today]);
}
