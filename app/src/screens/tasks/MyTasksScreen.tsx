import type { ReactNode } from 'react';
import { byList } from '../../components/tasks/arrange';
import { OwnTaskList } from '../../components/tasks/OwnTaskList';
import { useT } from '../../hooks/useStore';

export function MyTasksScreen(): ReactNode {
  return <OwnTaskList title={useT()('common.today')} arrange={byList} />;
}
