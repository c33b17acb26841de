import { newTaskSchema, type NewTask, type Task } from '@tikir/core/contract/tasks';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm, type Saving } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { TextField } from '../fields/TextField';
import { FormScreen } from '../frames/FormScreen';
import { askingWhoMustDoIt, CompletionField, involvesSeveral } from './CompletionField';
import { MoreOptions } from './MoreOptions';
import { PeopleField } from './PeopleField';
import { RecurrenceFields } from './RecurrenceFields';
import { ReminderTimeField } from './ReminderTimeField';
import { TaskSentence } from './TaskSentence';
import { valuesOf } from './taskValues';

interface Props extends PropsWithChildren {
  /** What the form starts from. It has an id when a saved task is being edited. */
  task: Partial<Task>;
  save: (task: NewTask, saving: Saving<NewTask>) => Promise<unknown>;
}

/** Reads like a sentence: what, how often, who, remind when. */
export function TaskForm({ task, save, children }: Props): ReactNode {
  const t = useT();
  const closeSaved = useCloseSaved();
  const { today } = useWorkspace();
  const earlierIds = task.id ? task.assigneeIds : [];
  const form = useSchemaForm({
    schema: askingWhoMustDoIt(newTaskSchema, earlierIds),
    initial: valuesOf(task, today),
    save: (input, saving) => save(input, saving).then(closeSaved),
  });

  return (
    <FormScreen form={form}>
      <TextField
        label={t('editor.what')}
        placeholder={t('editor.whatExample')}
        autoFocus={!task.title}
        {...form.field('title')}
      />
      <RecurrenceFields form={form} />
      <PeopleField {...form.field('assigneeIds')} />
      {involvesSeveral(form.values.assigneeIds, earlierIds) && (
        <CompletionField {...form.field('completion')} />
      )}
      <ReminderTimeField {...form.field('reminderTime')} />
      <MoreOptions form={form} />
      <TaskSentence values={form.values} saved={task} />
      {children}
    </FormScreen>
  );
}
