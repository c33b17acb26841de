import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useLive } from '../../hooks/useLive';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { usePendingLeaveQuery } from '../../services/api/leave';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';

/** On the manager's Home, while requests wait for an answer. */
export function PendingLeave(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { currentData: pending, refetch } = usePendingLeaveQuery(undefined, useLive());
  useRefetchOnReturn(refetch);
  if (!pending?.count) return null;

  return (
    <Card tone="away" onPress={() => navigation.navigate('LeaveRequests')}>
      <Caption
        picture={<IconTile icon={TreePalm} tone="away" />}
        title={t('leave.waiting', { count: pending.count })}
        help={t('home.leaveRequestsHelp')}
      >
        <Icon of={ChevronRight} />
      </Caption>
    </Card>
  );
}
