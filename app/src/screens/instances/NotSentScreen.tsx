import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/frames/ListScreen';
import { RefusedCard } from '../../components/queue/RefusedCard';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectRefused } from '../../store/state/selectors';

export function NotSentScreen(): ReactNode {
  const t = useT();
  return (
    <ListScreen
      items={useAppSelector(selectRefused)}
      keyOf={({ id }) => id}
      render={(action) => <RefusedCard action={action} />}
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('queue.allSent')}
          help={t('queue.allSentHelp')}
        />
      }
    />
  );
}
