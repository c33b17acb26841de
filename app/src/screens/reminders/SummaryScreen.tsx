import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { ListScreen } from '../../components/frames/ListScreen';
import { BehindCard } from '../../components/reminders/BehindCard';
import { SummaryHead } from '../../components/reminders/SummaryHead';
import { useLive } from '../../hooks/useLive';
import { useT } from '../../hooks/useStore';
import { useSummaryQuery } from '../../services/api/reminders';

export function SummaryScreen(): ReactNode {
  const t = useT();
  return (
    <Loaded query={useSummaryQuery(undefined, useLive())}>
      {(summary) => (
        <ListScreen
          header={
            summary.dueCount > 0 ? (
              <SummaryHead summary={summary} />
            ) : (
              <EmptyState icon={Coffee} title={t('reminders.nothingDue')} />
            )
          }
          items={summary.people}
          keyOf={({ memberId }) => memberId}
          render={(person) => <BehindCard {...person} />}
        />
      )}
    </Loaded>
  );
}
