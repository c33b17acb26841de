import { unique } from '@tikir/core/collections';
import type { TaskReportQuery } from '@tikir/core/contract/taskReport';
import { titleWithTime } from '@tikir/core/tasks/titles';
import { foldCase } from '@tikir/core/text/letters';
import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useTasksQuery } from '../../store/api/tasks';
import { PickerChip } from '../fields/PickerField';

export type TaskChoice = Pick<TaskReportQuery, 'taskDefId' | 'list'>;

function keyOf({ taskDefId, list }: TaskChoice): string | null {
  return taskDefId ?? (list ? `list ${foldCase(list)}` : null);
}

/** A filter: all tasks, one list, or one task. */
export function TaskChip({ value, onChange }: Binding<TaskChoice>): ReactNode {
  const t = useT();
  const tasks = useTasksQuery().currentData?.items ?? [];
  const choices: (TaskChoice & { label: string; help?: string })[] = [
    { label: t('reports.allTasks') },
    ...unique(tasks.flatMap(({ list }) => list ?? [])).map((list) => ({
      list,
      label: list,
      help: t('reports.wholeList'),
    })),
    ...tasks.map((task) => ({
      taskDefId: task.id,
      label: titleWithTime(task),
      help: task.list ?? undefined,
    })),
  ];
  const choose = (key: string | null): void => {
    const chosen = choices.find((choice) => keyOf(choice) === key);
    onChange({ taskDefId: chosen?.taskDefId, list: chosen?.list });
  };

  return (
    <PickerChip
      label={t('reports.taskOrList')}
      options={choices.map((choice) => ({ ...choice, value: keyOf(choice) }))}
      value={keyOf(value)}
      onChange={choose}
    />
  );
}
