import type { ReactNode } from 'react';
import { OwnTaskList } from '../../components/tasks/OwnTaskList';

export function MyTasksScreen(): ReactNode {
  return <OwnTaskList />;
}
