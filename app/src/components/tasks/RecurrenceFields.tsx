import { FREQUENCIES, type Frequency } from '@tikir/core/contract/tasks';
import { shortWeekdayName, weekdayName } from '@tikir/core/text/format';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import type { FormFields } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { ChoiceField } from '../fields/ChoiceField';
import { DateTimeField } from '../fields/DateTimeField';
import { PickerField } from '../fields/PickerField';
import { WEEKDAYS, type RecurrenceValues } from './taskValues';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));
const SHORTEST_MONTH = 28;

export function RecurrenceFields({ form }: { form: FormFields<RecurrenceValues> }): ReactNode {
  const t = useT();
  const { frequency, monthDay, weekdays } = form.values;
  const dueDate = form.field('dueDate');
  const frequencies = FREQUENCIES.map((value) => ({ value, label: t(`tasks.${value}`) }));
  const days = WEEKDAYS.map((value) => ({
    value,
    label: shortWeekdayName(t, value),
    spokenLabel: weekdayName(t, value),
  }));

  const changeFrequency = (next: Frequency): void => {
    // Or the emptied days of a daily task would block saving from out of sight.
    if (weekdays.length === 0) form.field('weekdays').onChange(WEEKDAYS);
    form.field('frequency').onChange(next);
  };
  return (
    <>
      <ChoiceField
        label={t('tasks.howOften')}
        options={frequencies}
        value={frequency}
        onChange={changeFrequency}
      />
      {frequency === 'weekly' && (
        <ChoiceField label={t('tasks.weekday')} options={days} {...form.field('weekday')} />
      )}
      {frequency === 'monthly' && (
        <PickerField
          label={t('tasks.monthDay')}
          icon={Calendar}
          options={MONTH_DAYS}
          help={monthDay > SHORTEST_MONTH ? t('tasks.monthDayHelp') : undefined}
          {...form.field('monthDay')}
        />
      )}
      {frequency === 'once' && (
        <DateTimeField
          mode="date"
          label={t('tasks.dueDate')}
          {...dueDate}
          onChange={(day) => dueDate.onChange(day || null)}
        />
      )}
    </>
  );
}
