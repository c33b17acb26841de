import { requiredLine } from '@tikir/core/contract/common';
import { explain } from '@tikir/core/contract/fieldErrors';
import {
  bulkTaskChangesSchema,
  givenToSomeone,
  recurrenceSchema,
} from '@tikir/core/contract/tasks';
import { LIMITS } from '@tikir/core/limits';
import { titlesIn } from '@tikir/core/tasks/listLines';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { AssignmentFields } from '../../components/tasks/AssignmentFields';
import { askingWhoMustDoIt } from '../../components/tasks/CompletionField';
import { RecurrenceFields } from '../../components/tasks/RecurrenceFields';
import { valuesOf } from '../../components/tasks/taskValues';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useAddTasksMutation } from '../../store/api/tasks';

const titlesSchema = z
  .string()
  .transform(titlesIn)
  .refine((titles) => titles.length > 0, explain('fields.required'))
  .refine(
    (titles) => titles.every(({ length }) => length <= LIMITS.titleLength),
    explain('lists.lineTooLong'),
  );

const newListSchema = givenToSomeone(
  recurrenceSchema.safeExtend({
    ...bulkTaskChangesSchema.omit({ taskIds: true, dueDate: true }).shape,
    list: requiredLine(LIMITS.nameLength),
    titles: titlesSchema,
  }),
);

/** A whole list, typed or pasted. */
export function NewListScreen(): ReactNode {
  const t = useT();
  const closeSaved = useCloseSaved();
  const { workspace, today } = useWorkspace();
  const [addTasks] = useAddTasksMutation();
  const form = useSchemaForm({
    schema: askingWhoMustDoIt(newListSchema, workspace),
    initial: { ...valuesOf(t, {}, today), titles: '' },
    save: ({ titles, ...shared }, { actionId }) =>
      addTasks({ tasks: titles.map((title) => ({ ...shared, title })), actionId })
        .unwrap()
        .then(closeSaved),
  });
  const count = titlesIn(form.values.titles).length;

  return (
    <FormScreen form={form}>
      <TextField
        label={t('lists.name')}
        placeholder={t('tasks.listExample')}
        autoFocus
        {...form.field('list')}
      />
      <TextField
        label={t('lists.lines')}
        help={count > 0 ? t('lists.taskCount', { count }) : t('lists.linesHelp')}
        multiline
        numberOfLines={7}
        {...form.field('titles')}
      />
      <RecurrenceFields form={form} />
      <AssignmentFields form={form} />
    </FormScreen>
  );
}
