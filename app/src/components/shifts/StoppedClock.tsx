import type { Instant } from '@tikir/core/calendar/instants';
import type { Calendar } from '@tikir/core/calendar/workingDay';
import { boardStatus, hasFinished } from '@tikir/core/shifts/board';
import { formatSpan } from '@tikir/core/shifts/format';
import { countedMinutes, minuteOf } from '@tikir/core/shifts/times';
import { formatDuration } from '@tikir/core/text/format';
import type { Translate } from '@tikir/core/text/translate';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useTapClock } from '../../hooks/useTapClock';
import { selectOwnCells, type OwnShift, type TappedShift } from '../../store/queue/overlayShift';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ClockButton } from './ClockButton';
import { ClockHead } from './ClockHead';
import { STATUS_LOOKS } from './statusLooks';

const LONGEST_BREAK_MIN = 60;

/** A long break that only End ended was probably forgotten. */
function describeForgottenBreak(t: Translate, { breaks, clockOut }: TappedShift): string | null {
  const last = breaks.at(-1);
  const minutes =
    last?.end && last.end === clockOut ? minuteOf(last.end) - minuteOf(last.start) : 0;
  return minutes > LONGEST_BREAK_MIN
    ? t('shifts.breakRanOn', { duration: formatDuration(t, minutes) })
    : null;
}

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
  const kind = cells.find(({ date }) => date === today)?.kind;
  const status = boardStatus(kind === 'onLeave', undefined, day !== null);
  const isDayOff = kind === 'dayOff' && !day;
  const { tone } = STATUS_LOOKS[status];

  const start = {
    label: t(isManager ? 'shifts.startOwn' : 'shifts.start'),
    icon: Play,
    disabled: saving,
    onPress: () => tap('clock-in'),
  };
  // Managers and people who are away seldom clock in, so their button stays out of the way.
  const button =
    isManager || isDayOff || status === 'onLeave' ? (
      <Button {...start} look="soft" />
    ) : (
      <ClockButton {...start} />
    );
  if (isManager && status === 'notStarted' && !pending) return button;

  return (
    <Card tone={tone}>
      <ClockHead
        status={t(isDayOff ? 'schedule.dayOff' : `shifts.${status}`)}
        tone={tone}
        detail={day ? describeDay(t, workspace, day, now) : undefined}
        pending={pending}
      />
      {shift && day && <Banner tone="warning" text={describeForgottenBreak(t, shift)} />}
      {button}
    </Card>
  );
}
