import { useNavigation } from '@react-navigation/native';
import { unique } from '@tikir/core/collections';
import { formatList } from '@tikir/core/text/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useShiftsToReviewQuery } from '../../store/api/shifts';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';

const MOST_NAMES = 3;

/** Leads to the shifts that need review, while there are any. */
export function ReviewLink(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { currentData, refetch } = useShiftsToReviewQuery();
  useRefetchOnReturn(refetch);
  const shifts = currentData?.items ?? [];
  if (shifts.length === 0) return null;

  return (
    <Card tone="danger" onPress={() => navigation.navigate('ShiftsToReview')}>
      <Caption
        picture={<IconTile icon={ClockAlert} tone="danger" />}
        title={`${t('shifts.needsReview')} (${shifts.length})`}
        help={formatList(t, unique(shifts.map((shift) => shift.displayName)), MOST_NAMES)}
      >
        <Icon of={ChevronRight} />
      </Caption>
    </Card>
  );
}
