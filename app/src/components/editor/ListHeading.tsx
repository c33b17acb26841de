import { unique } from '@tikir/core/collections';
import { bulkTaskChangesSchema, type Task } from '@tikir/core/contract/tasks';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useChangeTasksMutation } from '../../services/api/tasks';
import { Section } from '../common/Section';
import { FormSheet } from '../frames/FormSheet';
import { ReminderTimeField } from './ReminderTimeField';

interface Props {
  list: [Task, ...Task[]];
}

function ListReminderSheet({
  list,
  title,
  onClose,
}: Props & { title: string; onClose: () => void }): ReactNode {
  const [changeTasks] = useChangeTasksMutation();
  const times = unique(list.map((task) => task.reminderTime));
  const form = useSchemaForm({
    schema: bulkTaskChangesSchema,
    initial: { taskIds: list.map(({ id }) => id), reminderTime: times.find(Boolean) ?? null },
    save: (changes) => changeTasks(changes).unwrap().then(onClose),
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <ReminderTimeField {...form.field('reminderTime')} />
    </FormSheet>
  );
}

/** A list's name, and the one step that sets a reminder for all of its tasks. */
export function ListHeading({ list }: Props): ReactNode {
  const t = useT();
  const [isSetting, setIsSetting] = useState(false);
  const name = list[0].list ?? t('tasks.noList');
  const title = t('tasks.listReminder', { list: name });
  return (
    <Section
      title={name}
      link={{
        label: t('tasks.setListReminder'),
        spokenLabel: title,
        onPress: () => setIsSetting(true),
      }}
    >
      {isSetting && (
        <ListReminderSheet list={list} title={title} onClose={() => setIsSetting(false)} />
      )}
    </Section>
  );
}
