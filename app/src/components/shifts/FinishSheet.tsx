import { Refusal } from '@tikir/core/contract/refusal';
import type { ShiftTimes } from '@tikir/core/contract/shifts';
import { finishEntrySchema } from '@tikir/core/shifts/entries';
import { tapConflict } from '@tikir/core/shifts/taps';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { enqueue } from '../../store/queue/enqueue';
import { readNow } from '../../store/state/clock';
import type { ClockIntent } from '../../store/state/queuedActions';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { DateTimeField } from '../fields/DateTimeField';
import { FormSheet } from '../frames/FormSheet';

interface SheetProps {
  shift: ShiftTimes;
  story: string;
  onClose: () => void;
}

/** Asks when a shift ended whose End was probably forgotten. A time that is entered sends it to review. */
export function FinishSheet({ shift, story, onClose }: SheetProps): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { workspace, member } = useWorkspace();
  const end = (intent: ClockIntent): Promise<void> =>
    dispatch(enqueue(member, intent)).then(onClose);
  const form = useSchemaForm({
    schema: finishEntrySchema(workspace, shift.clockIn),
    initial: { finishTime: '' },
    save: (finish) => {
      const intent: ClockIntent = { kind: 'clock-out', ...finish };
      // Checked here, because with no signal the server's refusal could come hours later.
      const conflict = tapConflict(shift, { ...intent, at: dispatch(readNow()) });
      return conflict
        ? Promise.reject(new Refusal(conflict, { field: 'finishTime' }).toReply(t))
        : end(intent);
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
      <Button
        label={t('shifts.now')}
        look="soft"
        onPress={() => end({ kind: 'clock-out' }).catch(showFailure)}
      />
    </FormSheet>
  );
}
