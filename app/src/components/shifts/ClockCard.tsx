import type { ClockTapKind } from '@tikir/core/contract/shifts';
import { hasOverrun, ranOvernight } from '@tikir/core/shifts/slots';
import { countedMinutes, isForgotten } from '@tikir/core/shifts/times';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useOwnShift } from '../../hooks/useOwnShift';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { useTapClock } from '../../hooks/useTapClock';
import { useWhen } from '../../hooks/useWhen';
import { readNow } from '../../store/state/clock';
import { FinishSheet } from './FinishSheet';
import { ForgottenShiftCard } from './ForgottenShiftCard';
import { RunningClock } from './RunningClock';
import { StoppedClock } from './StoppedClock';

/** The signed-in person's clock: Start, then the live timer with Break and End. */
export function ClockCard({ compact = false }: { compact?: boolean }): ReactNode {
  const t = useT();
  const when = useWhen();
  const dispatch = useAppDispatch();
  const { workspace } = useWorkspace();
  const minute = useAppSelector(({ session }) => session.minute);
  const own = useOwnShift();
  const { tap, saving } = useTapClock();
  const [isAsking, setIsAsking] = useState(false);
  const { shift, earlier, pending } = own;

  if (!shift || shift.clockOut) return workspace.forClients ? null : <StoppedClock {...own} />;
  if (isForgotten(shift, minute)) return <ForgottenShiftCard shift={shift} pending={pending} />;

  const tapOrAsk = (kind: ClockTapKind): void => {
    const now = dispatch(readNow());
    const seemsForgotten = hasOverrun(shift, now) || ranOvernight(shift, workspace, now);
    if (kind === 'clock-out' && seemsForgotten) setIsAsking(true);
    else tap(kind);
  };
  return (
    <>
      <RunningClock
        compact={compact}
        shift={shift}
        earlierMin={countedMinutes(earlier, minute)}
        pending={pending}
        saving={saving}
        onTap={tapOrAsk}
      />
      {isAsking && (
        <FinishSheet
          shift={shift}
          story={
            shift.slotEnd
              ? t('shifts.overrun', { time: when(shift.slotEnd) })
              : t('shifts.ranOvernight', { time: when(shift.clockIn) })
          }
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
