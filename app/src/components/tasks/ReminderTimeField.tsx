import type { Time } from '@tikir/core/calendar/workingDay';
import { groupBy, unique } from '@tikir/core/collections';
import type { Task } from '@tikir/core/contract/tasks';
import type { Translate } from '@tikir/core/text/translate';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useTasksQuery } from '../../store/api/tasks';
import { ChoiceChips } from '../fields/ChoiceField';
import { DateTimeBox } from '../fields/DateTimeBox';
import { Field } from '../fields/Field';

const MOST_CHOICES = 5;
const SMALL_HOURS_END = '05:00';
const FIRST_CHOICES = ['10:00', '17:00', '22:00'];

/** The times most in use, made up with the first choices while there are few. */
function likelyTimes(tasks: Task[]): Time[] {
  const uses = [
    ...groupBy(
      tasks.flatMap((task) => task.reminderTime ?? []),
      (time) => time,
    ).values(),
  ];
  const mostUsed = uses.sort((a, b) => b.length - a.length).map(([time]) => time);
  return unique([...mostUsed, ...FIRST_CHOICES])
    .slice(0, MOST_CHOICES)
    .sort();
}

/** Says which day a time in the small hours belongs to. */
function explainSmallHours(t: Translate, time: Time, dayStartsAt: Time): string | undefined {
  if (time < dayStartsAt) return t('tasks.afterMidnight', { time });
  return time < SMALL_HOURS_END ? t('tasks.smallHours', { time }) : undefined;
}

export function ReminderTimeField({
  value,
  onChange,
  error,
}: Binding<Time | null | undefined>): ReactNode {
  const t = useT();
  const { dayStartsAt } = useWorkspace().workspace;
  const times = likelyTimes(useTasksQuery().currentData?.items ?? []);
  const options = [
    { value: null, label: t('tasks.noReminder') },
    ...times.map((time) => ({ value: time, label: time })),
  ];
  return (
    <Field
      label={t('tasks.remindWhen')}
      error={error}
      help={value ? explainSmallHours(t, value, dayStartsAt) : undefined}
    >
      <DateTimeBox
        mode="time"
        label={t('tasks.reminderTime')}
        value={value ?? null}
        error={error}
        onChange={(time) => onChange(time || null)}
      />
      <ChoiceChips<typeof value>
        label={t('tasks.remindWhen')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
