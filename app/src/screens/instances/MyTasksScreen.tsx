import type { ReactNode } from 'react';
import { byList } from '../../components/instances/arrange';
import { OwnTaskList } from '../../components/instances/OwnTaskList';
import { useT } from '../../hooks/useStore';

export function MyTasksScreen(): ReactNode {
  return <OwnTaskList title={useT()('common.today')} arrange={byList} />;
}
