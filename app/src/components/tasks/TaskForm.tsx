import type { Time } from '@tikir/core/calendar/workingDay';
import { unique } from '@tikir/core/collections';
import type { NewTask, Task } from '@tikir/core/contract/tasks';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useSchemaForm, type Saving } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { TextField } from '../fields/TextField';
import { FormScreen } from '../frames/FormScreen';
import { AssignmentFields } from './AssignmentFields';
import { askingWhoMustDoIt } from './CompletionField';
import { MoreOptions } from './MoreOptions';
import { MoreTimesField } from './MoreTimesField';
import { RecurrenceFields } from './RecurrenceFields';
import { TaskSentence } from './TaskSentence';
import { taskFormSchema, valuesOf } from './taskValues';

interface Props extends PropsWithChildren {
  /** What the form starts from. It has an id when a saved task is being edited. */
  task: Partial<Task>;
  /** A new task may have several `times`, and is then saved once for each. */
  save: (task: NewTask, saving: Saving<NewTask> & { times: Time[] }) => Promise<unknown>;
}

/** Reads like a sentence: what, how often, who, remind when. */
export function TaskForm({ task, save, children }: Props): ReactNode {
  const t = useT();
  const { workspace, today } = useWorkspace();
  const [moreTimes, setMoreTimes] = useState<Time[]>([]);
  const timesWith = (first: Time | null | undefined): Time[] =>
    first ? unique([first, ...moreTimes.filter(Boolean)]) : [];
  const form = useSchemaForm({
    schema: askingWhoMustDoIt(taskFormSchema, workspace),
    initial: valuesOf(t, task, today),
    save: (input, saving) => save(input, { ...saving, times: timesWith(input.reminderTime) }),
  });
  const { reminderTime } = form.values;

  return (
    <FormScreen form={form}>
      <TextField
        label={t('tasks.what')}
        placeholder={t('tasks.whatExample')}
        autoFocus={!task.title}
        {...form.field('title')}
      />
      <RecurrenceFields form={form} />
      <AssignmentFields form={form}>
        {!task.id && reminderTime ? (
          <MoreTimesField value={moreTimes} onChange={setMoreTimes} />
        ) : null}
      </AssignmentFields>
      <MoreOptions form={form} />
      <TaskSentence values={form.values} id={task.id} times={timesWith(reminderTime)} />
      {children}
    </FormScreen>
  );
}
