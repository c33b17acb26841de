import type { Instant } from '@tikir/core/calendar/instants';
import type { Calendar } from '@tikir/core/calendar/workingDay';
import { boardStatus, hasFinished } from '@tikir/core/shifts/board';
import { formatSpan } from '@tikir/core/shifts/format';
import { countedMinutes } from '@tikir/core/shifts/times';
import { formatDuration } from '@tikir/core/text/format';
import type { Translate } from '@tikir/core/text/translate';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useTapClock } from '../../hooks/useTapClock';
import { selectOwnCells, type OwnShift, type TappedShift } from '../../store/queue/overlayShift';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ClockButton } from './ClockButton';
import { ClockHead } from './ClockHead';
import { STATUS_LOOKS } from './statusLooks';

/** "09:00–11:00, 14:00–17:00 · 5 h" */
function describeDay(
  t: Translate,
  calendar: Calendar,
  shifts: TappedShift[],
  now: Instant,
): string {
  const workedMin = countedMinutes(shifts, now);
  const needsReview = shifts.some((shift) => shift.needsReview);
  const facts = [
    shifts.map(({ clockIn, clockOut }) => formatSpan(calendar, clockIn, clockOut)).join(', '),
    (workedMin > 0 || !needsReview) && formatDuration(t, workedMin),
    needsReview && t('shifts.needsReview'),
  ];
  return facts.filter(Boolean).join(' · ');
}

/** The clock while no shift runs: how the day stands, and Start. */
export function StoppedClock({ shift, earlier, pending }: OwnShift): ReactNode {
  const t = useT();
  const { workspace, today, isManager } = useWorkspace();
  const now = useAppSelector(({ session }) => session.minute);
  const cells = useAppSelector(selectOwnCells);
  const { tap, saving } = useTapClock();

  const schedule = cells.filter((cell) => cell.kind === 'hours');
  const day =
    shift && hasFinished(shift, schedule, { workspace, today, now }) ? [...earlier, shift] : null;
  const onLeave = cells.some(({ date, kind }) => date === today && kind === 'onLeave');
  const status = boardStatus(onLeave, undefined, day !== null);
  const { tone } = STATUS_LOOKS[status];

  const start = {
    label: t(isManager ? 'shifts.startOwn' : 'shifts.start'),
    icon: Play,
    disabled: saving,
    onPress: () => tap('clock-in'),
  };
  // Managers and people on leave seldom clock in, so their button stays out of the way.
  const button =
    isManager || onLeave ? <Button {...start} look="soft" /> : <ClockButton {...start} />;
  if (isManager && status === 'notStarted' && !pending) return button;

  return (
    <Card tone={tone}>
      <ClockHead
        status={t(`shifts.${status}`)}
        tone={tone}
        detail={day ? describeDay(t, workspace, day, now) : undefined}
        pending={pending}
      />
      {button}
    </Card>
  );
}
