import type { Instant } from '@tikir/core/calendar/instants';
import { formatWhen } from '@tikir/core/text/formatWhen';
import { useWorkspace } from '../contexts/workspace';
import { useT } from './useStore';

/** `formatWhen` for the open workspace. */
export function useWhen(): (instant: Instant) => string {
  const t = useT();
  const { workspace, today } = useWorkspace();
  return (instant) => formatWhen(t, workspace, instant, today);
}
