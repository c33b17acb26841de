import { useNavigation } from '@react-navigation/native';
import { formatSpan } from '@tikir/core/shifts/format';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Caption } from '../../components/common/Caption';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Waiting } from '../../components/common/Waiting';
import { ListScreen } from '../../components/frames/ListScreen';
import { useT } from '../../hooks/useStore';
import { useShiftsToReviewQuery } from '../../store/api/shifts';

export function ShiftsToReviewScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const query = useShiftsToReviewQuery();
  const shifts = query.currentData?.items ?? [];
  const allChecked = (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('shifts.allReviewed')}
      help={t('shifts.allReviewedHelp')}
    />
  );
  return (
    <ListScreen
      items={shifts}
      keyOf={({ id }) => id}
      render={(shift) => (
        <Card tone="danger" onPress={() => navigation.navigate('Shift', { id: shift.id })}>
          <Caption
            title={shift.displayName}
            help={`${formatDayWithWeekday(t, shift.date)} · ${formatSpan(shift, shift.clockIn, shift.clockOut)}`}
          >
            <Icon of={ChevronRight} />
          </Caption>
        </Card>
      )}
      header={shifts.length > 0 && <Text variant="quiet">{t('shifts.leftOut')}</Text>}
      empty={query.currentData ? allChecked : <Waiting query={query} />}
    />
  );
}
