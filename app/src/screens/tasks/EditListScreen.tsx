import { explain } from '@tikir/core/contract/fieldErrors';
import { taskChangesSchema, type Task, type TaskChanges } from '@tikir/core/contract/tasks';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { Gone } from '../../components/common/Gone';
import { Loaded } from '../../components/common/Loaded';
import { Text } from '../../components/common/Text';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { AssignmentFields } from '../../components/tasks/AssignmentFields';
import { asksWhoMustDoIt } from '../../components/tasks/CompletionField';
import { CopyListButton } from '../../components/tasks/CopyListButton';
import { assignmentOf, type AssignmentValues } from '../../components/tasks/taskValues';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useChangeTasksMutation, useTasksQuery } from '../../store/api/tasks';

/** The value that all of them have, or undefined where they differ. */
function inCommon<Value>(values: Value[]): Value | undefined {
  return values.every((value) => isEqual(value, values[0])) ? values[0] : undefined;
}

function commonAssignment(tasks: Task[]): AssignmentValues {
  const all = tasks.map(assignmentOf);
  return {
    audience: inCommon(all.map(({ audience }) => audience)),
    assigneeIds: inCommon(all.map(({ assigneeIds }) => [...assigneeIds].sort())) ?? [],
    completion: inCommon(all.map(({ completion }) => completion)),
    reminderTime: inCommon(all.map(({ reminderTime }) => reminderTime)),
    followUpMin: inCommon(all.map(({ followUpMin }) => followUpMin)),
  };
}

function ListForm({ tasks }: { tasks: Task[] }): ReactNode {
  const t = useT();
  const closeSaved = useCloseSaved();
  const { workspace } = useWorkspace();
  const [changeTasks] = useChangeTasksMutation();
  const taskIds = tasks.map(({ id }) => id);
  const dates = tasks.flatMap(({ dueDate }) => dueDate ?? []);
  const initial = {
    ...commonAssignment(tasks),
    list: tasks[0]?.list ?? '',
    dueDate: inCommon(dates),
  };

  const keepsItsPeople = ({ audience, assigneeIds }: TaskChanges): boolean =>
    isEqual([audience, assigneeIds], [initial.audience, initial.assigneeIds]);
  const form = useSchemaForm({
    schema: taskChangesSchema
      .refine(
        (who) => keepsItsPeople(who) || who.audience !== 'people' || who.assigneeIds?.length,
        explain('fields.assignees', 'assigneeIds'),
      )
      .refine(
        (who) => keepsItsPeople(who) || who.completion || !asksWhoMustDoIt(workspace, who),
        explain('fields.completion', 'completion'),
      ),
    initial,
    save: (_list, { changes }) =>
      changeTasks({ ...changes, taskIds })
        .unwrap()
        .then(closeSaved),
  });
  const dueDate = form.field('dueDate');

  return (
    <FormScreen form={form}>
      <Text variant="quiet">{t('lists.appliesToAll', { count: tasks.length })}</Text>
      <TextField
        label={t('lists.name')}
        placeholder={t('tasks.listExample')}
        {...form.field('list')}
      />
      {dates.length > 0 && (
        <DateTimeField
          mode="date"
          label={t('lists.oneOffDate')}
          {...dueDate}
          value={dueDate.value ?? null}
        />
      )}
      <AssignmentFields form={form} />
      {!form.hasUnsavedChanges && <CopyListButton taskIds={taskIds} />}
    </FormScreen>
  );
}

/** The list that holds this task. */
export function EditListScreen({ taskId }: { taskId: string }): ReactNode {
  return (
    <Loaded query={useTasksQuery()}>
      {({ items }) => {
        const named = items.find(({ id }) => id === taskId);
        const tasks = items.filter(({ list, finished }) => list === named?.list && !finished);
        return tasks.length > 0 ? <ListForm tasks={tasks} /> : <Gone />;
      }}
    </Loaded>
  );
}
