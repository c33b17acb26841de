import { useNavigation } from '@react-navigation/native';
import { ascending, byId } from '@tikir/core/collections';
import type { Leave } from '@tikir/core/contract/leave';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Waiting } from '../../components/common/Waiting';
import { ChoiceChips } from '../../components/fields/ChoiceField';
import { ListScreen } from '../../components/frames/ListScreen';
import { DecisionButtons } from '../../components/leave/DecisionButtons';
import { LeaveCard } from '../../components/leave/LeaveCard';
import { ReasonSheet } from '../../components/leave/ReasonSheet';
import { useLeaveList } from '../../components/leave/useLeaveList';
import { useT } from '../../hooks/useStore';

const FILTERS = ['pending', 'approved', 'all'] as const;
type Filter = (typeof FILTERS)[number];

/** A request that was just decided keeps its place, so that the next doesn't slide under the thumb. */
function keepInQueue(pending: Leave[], decided: Leave[]): Leave[] {
  const queue = [...byId([...pending, ...decided]).values()];
  return queue.sort((a, b) => ascending(a.from, b.from) || ascending(a.id, b.id));
}

export function LeaveRequestsScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<Filter>('pending');
  const [decided, setDecided] = useState<Leave[]>([]);
  const [explaining, setExplaining] = useState<Leave | null>(null);
  const list = useLeaveList(filter === 'all' ? {} : { state: filter });
  const requests = list.currentData ?? [];

  const noteDecision = (leave: Leave): void => setDecided((earlier) => [...earlier, leave]);
  const show = (chosen: Filter): void => {
    setFilter(chosen);
    setDecided([]);
  };

  return (
    <>
      <ListScreen
        items={filter === 'pending' ? keepInQueue(requests, decided) : requests}
        keyOf={({ id }) => id}
        render={(leave) => (
          <LeaveCard leave={leave} withName>
            <DecisionButtons
              leave={leave}
              onApproved={noteDecision}
              onAskReason={() => setExplaining(leave)}
            />
          </LeaveCard>
        )}
        header={
          <ChoiceChips
            label={t('home.leaveRequests')}
            options={FILTERS.map((value) => ({ value, label: t(`leave.${value}Filter`) }))}
            value={filter}
            onChange={show}
          />
        }
        empty={
          list.currentData ? (
            <EmptyState
              icon={TreePalm}
              tone="away"
              title={t(`leave.${filter}Empty`)}
              help={t('leave.emptyHelp')}
            />
          ) : (
            <Waiting query={list} />
          )
        }
        onEndReached={list.readMore}
        add={{ label: t('leave.record'), onPress: () => navigation.navigate('RecordLeave') }}
        footer={
          <Button
            look="soft"
            label={t('leave.mine')}
            onPress={() => navigation.navigate('MyLeave')}
          />
        }
      />
      {explaining && (
        <ReasonSheet
          leave={explaining}
          onDecided={noteDecision}
          onClose={() => setExplaining(null)}
        />
      )}
    </>
  );
}
