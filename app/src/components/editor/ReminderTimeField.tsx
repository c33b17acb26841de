import type { Time } from '@tikir/core/calendar/workingDay';
import { groupBy } from '@tikir/core/collections';
import type { Task } from '@tikir/core/contract/tasks';
import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useTasksQuery } from '../../services/api/tasks';
import { ChoiceChips } from '../fields/ChoiceField';
import { DateTimeBox } from '../fields/DateTimeBox';
import { Field } from '../fields/Field';

const MOST_CHOICES = 5;
const FIRST_CHOICES = ['10:00', '17:00', '22:00'];

function mostUsedTimes(tasks: Task[]): Time[] {
  const uses = [
    ...groupBy(
      tasks.flatMap((task) => task.reminderTime ?? []),
      (time) => time,
    ).values(),
  ];
  return uses
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_CHOICES)
    .map(([time]) => time)
    .sort();
}

export function ReminderTimeField({ value, onChange, error }: Binding<Time | null>): ReactNode {
  const t = useT();
  const inUse = mostUsedTimes(useTasksQuery().currentData?.items ?? []);
  const times = inUse.length > 0 ? inUse : FIRST_CHOICES;
  const options = [
    { value: null, label: t('editor.noReminder') },
    ...times.map((time) => ({ value: time, label: time })),
  ];
  return (
    <Field label={t('editor.remindWhen')} error={error}>
      <DateTimeBox
        mode="time"
        label={t('editor.reminderTime')}
        value={value}
        error={error}
        onChange={(time) => onChange(time || null)}
      />
      <ChoiceChips
        label={t('editor.remindWhen')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
