import { formatList } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useAppSelector, useT } from '../../hooks/useStore';
import { isClockAction } from '../../store/state/queuedActions';
import { selectMemberships, selectWaiting } from '../../store/state/selectors';
import { Banner } from '../common/Banner';

/** Each branch has its own clock, so a shift that was left running in another would go on counting. */
export function ClockedInElsewhere(): ReactNode {
  const t = useT();
  const open = useWorkspace().workspace;
  const shifts = useAppSelector((state) => state.shifts);
  const unsentTaps = useAppSelector(selectWaiting).filter(isClockAction);

  const isRunningIn = (id: string): boolean => {
    const lastTap = unsentTaps.filter(({ workspaceId }) => workspaceId === id).at(-1);
    return lastTap ? lastTap.kind !== 'clock-out' : shifts[id]?.clockOut === null;
  };
  const names = useAppSelector(selectMemberships)
    .filter(({ workspace }) => workspace.id !== open.id && isRunningIn(workspace.id))
    .map(({ workspace }) => workspace.name);
  if (names.length === 0) return null;

  return (
    <Banner
      tone="warning"
      text={t('shifts.clockedInElsewhere', { workspaces: formatList(t, names) })}
    />
  );
}
