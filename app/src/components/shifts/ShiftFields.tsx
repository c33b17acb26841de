import type { Calendar } from '@tikir/core/calendar/workingDay';
import {
  enteredLength,
  likelyEndDay,
  type ShiftEntry,
  type WallClock,
} from '@tikir/core/shifts/entries';
import { formatDuration } from '@tikir/core/text/format';
import { useState, type ReactNode } from 'react';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { DateTimeField } from '../fields/DateTimeField';
import { TextField } from '../fields/TextField';
import { BreaksField } from './BreaksField';

interface MomentProps {
  side: 'start' | 'end';
  value: ShiftEntry['clockOut'];
  error?: string;
  help?: string;
  onDate: (date: string) => void;
  onTime: (time: string) => void;
}

function MomentFields({
  side,
  value: { date, time },
  error,
  help,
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
        help={help}
        error={date ? error : undefined}
        onChange={onTime}
      />
    </>
  );
}

interface Props {
  form: Pick<SchemaForm<ShiftEntry>, 'field'>;
  calendar: Calendar;
}

/** What a manager enters to add or correct a shift. The end's day follows the times until it is chosen. */
export function ShiftFields({ form, calendar }: Props): ReactNode {
  const t = useT();
  const clockIn = form.field('clockIn');
  const clockOut = form.field('clockOut');
  const [isEndDayChosen, setIsEndDayChosen] = useState(false);
  const minutes = enteredLength(calendar, clockIn.value, clockOut.value);

  const setStart = (start: WallClock): void => {
    const end = clockOut.value;
    if (!isEndDayChosen && end.date === likelyEndDay(calendar, clockIn.value, end))
      clockOut.onChange({ ...end, date: likelyEndDay(calendar, start, end) });
    clockIn.onChange(start);
  };
  const setEndTime = (time: string): void => {
    const end = { ...clockOut.value, time };
    const date = isEndDayChosen ? end.date : likelyEndDay(calendar, clockIn.value, end);
    clockOut.onChange({ date, time });
  };
  const setEndDay = (date: string): void => {
    setIsEndDayChosen(true);
    clockOut.onChange({ ...clockOut.value, date });
  };
  return (
    <>
      <MomentFields
        side="start"
        {...clockIn}
        onDate={(date) => setStart({ ...clockIn.value, date })}
        onTime={(time) => setStart({ ...clockIn.value, time })}
      />
      <MomentFields
        side="end"
        {...clockOut}
        help={minutes ? t('shifts.length', { duration: formatDuration(t, minutes) }) : undefined}
        onDate={setEndDay}
        onTime={setEndTime}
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
