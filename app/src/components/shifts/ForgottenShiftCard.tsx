import { wallClockAt } from '@tikir/core/calendar/workingDay';
import type { ShiftTimes } from '@tikir/core/contract/shifts';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { PendingMark } from '../queue/PendingMark';
import { ClockButton } from './ClockButton';
import { FinishSheet } from './FinishSheet';

/** Stands in for the clock once a shift has been open for 16 hours. */
export function ForgottenShiftCard({
  shift,
  pending,
}: {
  shift: ShiftTimes;
  pending: boolean;
}): ReactNode {
  const t = useT();
  const [isAnswering, setIsAnswering] = useState(false);
  const { date, time } = wallClockAt(useWorkspace().workspace, shift.clockIn);
  const story = t('shifts.forgotten', { day: formatDayWithWeekday(t, date), time });
  return (
    <Card tone="warning">
      <Caption title={t('shifts.whenFinished')} help={story}>
        {pending && <PendingMark />}
      </Caption>
      <ClockButton label={t('shifts.enterFinish')} onPress={() => setIsAnswering(true)} />
      {isAnswering && (
        <FinishSheet shift={shift} story={story} onClose={() => setIsAnswering(false)} />
      )}
    </Card>
  );
}
