import type { ShiftEntry } from '@tikir/core/shifts/entries';
import type { ReactNode } from 'react';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { DateTimeField } from '../fields/DateTimeField';
import { TextField } from '../fields/TextField';
import { BreaksField } from './BreaksField';

interface MomentProps {
  side: 'start' | 'end';
  value: ShiftEntry['clockOut'];
  error?: string;
  onDate: (date: string) => void;
  onTime: (time: string) => void;
}

function MomentFields({
  side,
  value: { date, time },
  error,
  onDate,
  onTime,
}: MomentProps): ReactNode {
  const t = useT();
  return (
    <>
      <DateTimeField
        mode="date"
        label={t(`shifts.${side}Day`)}
        value={date}
        error={date ? undefined : error}
        onChange={onDate}
      />
      <DateTimeField
        mode="time"
        label={t(`shifts.${side}Time`)}
        value={time}
        error={date ? error : undefined}
        onChange={onTime}
      />
    </>
  );
}

/** What a manager enters to add or correct a shift. */
export function ShiftFields({ form }: { form: Pick<SchemaForm<ShiftEntry>, 'field'> }): ReactNode {
  const t = useT();
  const clockIn = form.field('clockIn');
  const clockOut = form.field('clockOut');
  const moveEnd = (date: string): void => clockOut.onChange({ ...clockOut.value, date });
  const moveStart = (date: string): void => {
    if (clockOut.value.date === clockIn.value.date) moveEnd(date);
    clockIn.onChange({ ...clockIn.value, date });
  };
  return (
    <>
      <MomentFields
        side="start"
        {...clockIn}
        onDate={moveStart}
        onTime={(time) => clockIn.onChange({ ...clockIn.value, time })}
      />
      <MomentFields
        side="end"
        {...clockOut}
        onDate={moveEnd}
        onTime={(time) => clockOut.onChange({ ...clockOut.value, time })}
      />
      <BreaksField {...form.field('breaks')} />
      <TextField
        label={t('shifts.reason')}
        help={t('shifts.reasonHelp')}
        multiline
        {...form.field('reason')}
      />
    </>
  );
}
