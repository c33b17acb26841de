import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { formatSpan } from '@tikir/core/shifts/format';
import { isForgotten, minutesOf } from '@tikir/core/shifts/times';
import { formatDuration } from '@tikir/core/text/format';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useOwnShift } from '../../hooks/useOwnShift';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useTapClock } from '../../hooks/useTapClock';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ClockButton } from './ClockButton';
import { ClockHead } from './ClockHead';
import { ForgottenShiftCard } from './ForgottenShiftCard';
import { RunningClock } from './RunningClock';
import { STATUS_LOOKS } from './statusLooks';

/** The signed-in person's clock: Start, then the live timer with Break and End. */
export function ClockCard(): ReactNode {
  const t = useT();
  const { workspace, today, isManager } = useWorkspace();
  const minute = useAppSelector(({ session }) => session.minute);
  const { shift, pending } = useOwnShift();
  const { tap, saving } = useTapClock();

  if (shift && isForgotten(shift, minute))
    return <ForgottenShiftCard shift={shift} pending={pending} />;
  if (shift && !shift.clockOut)
    return <RunningClock shift={shift} pending={pending} saving={saving} onTap={tap} />;
  if (workspace.forClients) return null;

  const start = { icon: Play, disabled: saving, onPress: () => tap('clock-in') };
  const ended =
    shift?.clockOut && workingDayAt(workspace, shift.clockOut) === today ? shift : undefined;
  const status = ended ? 'finished' : 'notStarted';
  const { tone } = STATUS_LOOKS[status];
  const detail =
    ended &&
    `${formatSpan(workspace, ended.clockIn, ended.clockOut)} · ${formatDuration(t, minutesOf(ended, minute).workedMin)}`;
  // Most managers never clock in, so theirs stays out of the way.
  const button = isManager ? (
    <Button {...start} label={t('shifts.startOwn')} look="soft" />
  ) : (
    <ClockButton {...start} label={t('shifts.start')} />
  );
  if (isManager && !ended && !pending) return button;
  return (
    <Card tone={tone}>
      <ClockHead status={t(`shifts.${status}`)} tone={tone} detail={detail} pending={pending} />
      {button}
    </Card>
  );
}
