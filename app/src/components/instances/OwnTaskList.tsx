import Coffee from 'lucide-react-native/icons/coffee';
import type { PropsWithChildren, ReactNode } from 'react';
import { useOwnLines } from '../../hooks/useOwnLines';
import { useT } from '../../hooks/useStore';
import { EmptyState } from '../common/EmptyState';
import { Waiting } from '../common/Waiting';
import type { ListFrameProps } from '../frames/ListScreen';
import { progressOf, type Arrange } from './arrange';
import { DayProgress } from './DayProgress';
import { TaskList } from './TaskList';

interface Props extends PropsWithChildren, Pick<ListFrameProps, 'afterItems'> {
  title: string;
  arrange: Arrange;
}

/** The signed-in person's day. Its children stand above the tasks. */
export function OwnTaskList({ title, children, ...list }: Props): ReactNode {
  const t = useT();
  const query = useOwnLines();
  const lines = query.currentData ?? [];

  const header = (
    <>
      {children}
      <DayProgress title={title} {...progressOf(lines)} />
    </>
  );
  const empty = query.currentData ? (
    <EmptyState icon={Coffee} title={t('instances.none')} help={t('instances.noneHelp')} />
  ) : (
    <Waiting query={query} />
  );
  return <TaskList lines={lines} header={header} empty={empty} {...list} />;
}
