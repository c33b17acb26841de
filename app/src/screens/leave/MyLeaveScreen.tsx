import { useNavigation } from '@react-navigation/native';
import type { Leave } from '@tikir/core/contract/leave';
import { describeLeave } from '@tikir/core/leave/wording';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { EmptyState } from '../../components/common/EmptyState';
import { Waiting } from '../../components/common/Waiting';
import { ListScreen } from '../../components/frames/ListScreen';
import { LeaveCard } from '../../components/leave/LeaveCard';
import { useLeaveList } from '../../components/leave/useLeaveList';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useCancelLeaveMutation } from '../../store/api/leave';

export function MyLeaveScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { member, today } = useWorkspace();
  const list = useLeaveList({ memberId: member.id });
  const [cancel] = useCancelLeaveMutation();
  const [cancelling, setCancelling] = useState<Leave | null>(null);

  return (
    <>
      <ListScreen
        items={list.currentData ?? []}
        keyOf={({ id }) => id}
        render={(leave) => (
          <LeaveCard leave={leave}>
            {leave.state === 'pending' && (
              <Button
                look="soft"
                tone="neutral"
                label={t('leave.cancel')}
                spokenLabel={`${t('leave.cancel')}, ${describeLeave(t, leave, today)}`}
                onPress={() => setCancelling(leave)}
              />
            )}
          </LeaveCard>
        )}
        empty={
          list.currentData ? (
            <EmptyState
              icon={TreePalm}
              tone="away"
              title={t('leave.none')}
              help={t('leave.noneHelp')}
            />
          ) : (
            <Waiting query={list} />
          )
        }
        onEndReached={list.readMore}
        add={{ label: t('leave.ask'), onPress: () => navigation.navigate('NewLeave') }}
      />
      {cancelling && (
        <ConfirmDialog
          title={t('leave.cancelTitle')}
          help={describeLeave(t, cancelling, today)}
          confirmLabel={t('leave.confirmCancel')}
          onConfirm={() => cancel(cancelling.id).unwrap()}
          onClose={() => setCancelling(null)}
        />
      )}
    </>
  );
}
