import { wallClockAt } from '@tikir/core/calendar/workingDay';
import { Refusal } from '@tikir/core/contract/refusal';
import type { ShiftTimes } from '@tikir/core/contract/shifts';
import { finishEntrySchema } from '@tikir/core/shifts/entries';
import { tapConflict } from '@tikir/core/shifts/taps';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { readNow } from '../../store/clock';
import type { ClockIntent } from '../../store/queue/actions';
import { enqueue } from '../../store/queue/enqueue';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { DateTimeField } from '../fields/DateTimeField';
import { FormSheet } from '../frames/FormSheet';
import { PendingMark } from '../queue/PendingMark';
import { ClockButton } from './ClockButton';

interface SheetProps {
  shift: ShiftTimes;
  story: string;
  onClose: () => void;
}

function FinishSheet({ shift, story, onClose }: SheetProps): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { workspace, member } = useWorkspace();
  const form = useSchemaForm({
    schema: finishEntrySchema(workspace, shift.clockIn),
    initial: { finishTime: '' },
    save: (finish) => {
      const intent: ClockIntent = { kind: 'clock-out', ...finish };
      // Checked here, because with no signal the server's refusal could come hours later.
      const conflict = tapConflict(shift, { ...intent, at: dispatch(readNow()) });
      return conflict
        ? Promise.reject(new Refusal(conflict, { field: 'finishTime' }).toReply(t))
        : dispatch(enqueue(member, intent));
    },
  });
  return (
    <FormSheet form={form} title={t('shifts.whenFinished')} onClose={onClose}>
      <Text variant="quiet">{story}</Text>
      <DateTimeField
        mode="time"
        label={t('shifts.finishTime')}
        help={t('shifts.finishHelp')}
        {...form.field('finishTime')}
      />
    </FormSheet>
  );
}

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
