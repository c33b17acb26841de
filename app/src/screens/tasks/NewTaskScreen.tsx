import type { ReactNode } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { assigneesOf } from '../../components/editor/assignees';
import { TaskForm } from '../../components/editor/TaskForm';
import { allOf } from '../../hooks/loadable';
import { useMembersQuery } from '../../services/api/members';
import { useAddTaskMutation, useTasksQuery } from '../../services/api/tasks';

export function NewTaskScreen({
  copyOf,
  memberId,
}: {
  copyOf?: string;
  memberId?: string;
}): ReactNode {
  const [addTask] = useAddTaskMutation();
  return (
    <Loaded query={allOf({ tasks: useTasksQuery(), members: useMembersQuery() })}>
      {({ tasks, members }) => {
        const model = tasks.items.find(({ id }) => id === copyOf) ?? {
          assigneeIds: memberId ? [memberId] : [],
        };
        const assigneeIds = assigneesOf(model, members.items).map(({ id }) => id);
        return (
          <TaskForm
            task={{ ...model, assigneeIds, id: undefined }}
            save={(task, { actionId }) => addTask({ ...task, actionId }).unwrap()}
          />
        );
      }}
    </Loaded>
  );
}
