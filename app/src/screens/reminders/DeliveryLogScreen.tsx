import { addDays } from '@tikir/core/calendar/days';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { Chips } from '../../components/common/Chips';
import { EmptyState } from '../../components/common/EmptyState';
import { Stepper } from '../../components/common/Stepper';
import { Waiting } from '../../components/common/Waiting';
import { ListScreen } from '../../components/frames/ListScreen';
import { MemberChip } from '../../components/members/MemberChip';
import { DeliveryCard } from '../../components/reminders/DeliveryCard';
import { useWorkspace } from '../../contexts/workspace';
import { useLive } from '../../hooks/useLive';
import { useT } from '../../hooks/useStore';
import { useDeliveryLogQuery } from '../../store/api/reminders';

export function DeliveryLogScreen(): ReactNode {
  const t = useT();
  const { today, isManager } = useWorkspace();
  const [date, setDate] = useState(today);
  const [memberId, setMemberId] = useState<string | null>(null);
  const query = useDeliveryLogQuery({ date, memberId: memberId ?? undefined }, useLive());

  const header = (
    <>
      <Stepper
        title={formatDayWithWeekday(t, date)}
        back={{ label: t('deliveryLog.previousDay'), onPress: () => setDate(addDays(date, -1)) }}
        forward={{
          label: t('deliveryLog.nextDay'),
          onPress: () => setDate(addDays(date, 1)),
          disabled: date >= today,
        }}
      />
      {isManager && (
        <Chips>
          <MemberChip value={memberId} onChange={setMemberId} />
        </Chips>
      )}
    </>
  );
  return (
    <ListScreen
      items={query.currentData?.items ?? []}
      keyOf={({ id }) => id}
      render={(entry) => <DeliveryCard entry={entry} />}
      header={header}
      empty={
        query.currentData ? (
          <EmptyState
            icon={BellOff}
            title={t('deliveryLog.empty')}
            help={t('deliveryLog.emptyHelp')}
          />
        ) : (
          <Waiting query={query} />
        )
      }
    />
  );
}
