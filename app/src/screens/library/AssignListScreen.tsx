import type { ReactNode } from 'react';
import { Gone } from '../../components/common/Gone';
import { Waiting } from '../../components/common/Waiting';
import { AssignListForm } from '../../components/library/AssignListForm';
import { allOf } from '../../hooks/loadable';
import { useMembersQuery } from '../../store/api/members';
import { useTasksQuery } from '../../store/api/tasks';

export function AssignListScreen({ ids = '' }: { ids?: string }): ReactNode {
  const tasksQuery = useTasksQuery();
  const query = allOf({ tasks: tasksQuery, members: useMembersQuery() });
  const taskIds = ids.split(',');
  const first = query.currentData?.tasks.items.find(({ id }) => taskIds.includes(id));
  if (first) return <AssignListForm taskIds={taskIds} first={first} />;

  // A copy read before the list was added lacks its tasks, so only a fresh one proves them gone.
  const isFresh = query.currentData && !query.error && !tasksQuery.isFetching;
  return isFresh ? <Gone /> : <Waiting query={query} />;
}
