import type { Time } from '@tikir/core/calendar/workingDay';
import type { NewTask } from '@tikir/core/contract/tasks';
import type { ReactNode } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { TaskForm } from '../../components/tasks/TaskForm';
import { allOf } from '../../hooks/loadable';
import { useLeaveTask } from '../../hooks/useLeaveTask';
import { useT } from '../../hooks/useStore';
import { showNotice } from '../../services/notices';
import type { Creation } from '../../store/api/api';
import { useMembersQuery } from '../../store/api/members';
import { useAddTasksMutation, useTasksQuery } from '../../store/api/tasks';

export function NewTaskScreen({
  copyOf,
  memberId,
}: {
  copyOf?: string;
  memberId?: string;
}): ReactNode {
  const t = useT();
  const leave = useLeaveTask();
  const [addTasks] = useAddTasksMutation();

  const save = async (
    task: NewTask,
    { times, actionId }: Creation<{ times: Time[] }>,
  ): Promise<void> => {
    const tasks =
      times.length > 0 ? times.map((reminderTime) => ({ ...task, reminderTime })) : [task];
    await addTasks({ tasks, actionId }).unwrap();
    showNotice({ text: t('common.saved') });
    leave();
  };

  return (
    <Loaded query={allOf({ tasks: useTasksQuery(), members: useMembersQuery() })}>
      {({ tasks }) => {
        const model = tasks.items.find(({ id }) => id === copyOf) ?? {
          assigneeIds: memberId ? [memberId] : [],
        };
        return <TaskForm task={{ ...model, id: undefined }} save={save} />;
      }}
    </Loaded>
  );
}
