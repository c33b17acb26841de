import { useNavigation } from '@react-navigation/native';
import type { DayRange } from '@tikir/core/calendar/days';
import type { TimeReportPerson } from '@tikir/core/contract/timeReport';
import { markedName } from '@tikir/core/reports/timeOverview';
import { formatDuration } from '@tikir/core/text/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Flags } from './Flags';

export function PersonHoursCard({
  person,
  range,
}: {
  person: TimeReportPerson;
  range: DayRange;
}): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { memberId, displayName, workedMin, days, running } = person;
  // A running shift adds its hours when it ends, and its day with them.
  const count = days.filter((day) => day.workedMin > 0 || day.needsReview).length;
  const facts = [
    formatDuration(t, workedMin),
    t('shifts.dayCount', { count }),
    running && t('shifts.working'),
  ];
  return (
    <Card onPress={() => navigation.navigate('Timesheet', { memberId, ...range })}>
      <Caption
        picture={<Avatar name={displayName} />}
        title={markedName(t, person)}
        help={days.length > 0 ? facts.filter(Boolean).join(' · ') : t('shifts.noShifts')}
      >
        <Icon of={ChevronRight} />
      </Caption>
      <Flags of={{ needsReview: days.some((day) => day.needsReview) }} />
    </Card>
  );
}
