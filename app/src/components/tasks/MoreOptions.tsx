import { toggled, unique } from '@tikir/core/collections';
import { shortWeekdayName, weekdayName } from '@tikir/core/text/format';
import { useState, type ReactNode } from 'react';
import type { Binding, SchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useTasksQuery } from '../../store/api/tasks';
import { Chip } from '../common/Chip';
import { Chips } from '../common/Chips';
import { FoldButton } from '../common/FoldButton';
import { Field } from '../fields/Field';
import { SwitchField } from '../fields/SwitchField';
import { TextBox } from '../fields/TextBox';
import { TextField } from '../fields/TextField';
import { ReadingFields } from './ReadingFields';
import { WEEKDAYS, type TaskValues } from './taskValues';

const MOST_LIST_CHOICES = 8;

function ListField(binding: Binding<string>): ReactNode {
  const t = useT();
  const lists = unique(useTasksQuery().currentData?.items.flatMap((task) => task.list ?? []) ?? []);
  return (
    <Field label={t('tasks.list')} error={binding.error}>
      <TextBox label={t('tasks.list')} placeholder={t('tasks.listExample')} {...binding} />
      <Chips>
        {lists.slice(0, MOST_LIST_CHOICES).map((list) => (
          <Chip
            key={list}
            label={list}
            chosen={list === binding.value}
            onPress={() => binding.onChange(list)}
          />
        ))}
      </Chips>
    </Field>
  );
}

function WeekdaysField({ value, onChange, error }: Binding<number[]>): ReactNode {
  const t = useT();
  return (
    <Field label={t('tasks.weekdays')} error={error}>
      <Chips role="group" aria-label={t('tasks.weekdays')}>
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={shortWeekdayName(t, day)}
            spokenLabel={weekdayName(t, day)}
            chosen={value.includes(day)}
            onPress={() => onChange(toggled(value, day))}
          />
        ))}
      </Chips>
    </Field>
  );
}

/** The fields that a first task can do without. They start unfolded for a task that uses any. */
export function MoreOptions({ form }: { form: SchemaForm<TaskValues> }): ReactNode {
  const t = useT();
  const { note, list, noteRequired, reading, weekdays, frequency } = form.values;
  const [isUnfolded, setIsUnfolded] = useState(
    Boolean(note || list || reading) || noteRequired || weekdays.length < WEEKDAYS.length,
  );
  const isOpen =
    isUnfolded ||
    (['note', 'list', 'weekdays', 'reading'] as const).some((name) => form.field(name).error);
  return (
    <>
      <FoldButton
        title={t('tasks.moreOptions')}
        isOpen={isOpen}
        onPress={() => setIsUnfolded(!isOpen)}
      />
      {isOpen && (
        <>
          <TextField label={t('tasks.description')} multiline {...form.field('note')} />
          <ListField {...form.field('list')} />
          {frequency === 'daily' && <WeekdaysField {...form.field('weekdays')} />}
          <SwitchField
            label={t('tasks.requireNote')}
            help={t('tasks.requireNoteHelp')}
            {...form.field('noteRequired')}
          />
          <ReadingFields {...form.field('reading')} />
        </>
      )}
    </>
  );
}
