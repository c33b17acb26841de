import { useNavigation } from '@react-navigation/native';
import type { Shift } from '@tikir/core/contract/shifts';
import type { TimesheetDay } from '@tikir/core/contract/timeReport';
import { toneOfFlags } from '@tikir/core/shifts/flags';
import { formatSpan } from '@tikir/core/shifts/format';
import { formatDayWithWeekday, formatDuration } from '@tikir/core/text/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { TOUCH_SIZE } from '../../theme/themes';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Flags } from './Flags';

function ShiftLine({ shift }: { shift: Shift }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { isManager } = useWorkspace();
  const { id, status, breakMin, needsReview, sentLater } = shift;
  const facts = [
    formatSpan(shift, shift.clockIn, shift.clockOut),
    status !== 'closed' && !needsReview && t(`shifts.${status}`),
    breakMin > 0 && t('shifts.breakLength', { duration: formatDuration(t, breakMin) }),
    isManager && sentLater && t('common.sentLater'),
  ];
  return (
    <Touchable onPress={() => navigation.navigate('Shift', { id })}>
      <Row spread style={styles.line}>
        <Text>{facts.filter(Boolean).join(' · ')}</Text>
        <Icon of={ChevronRight} />
      </Row>
    </Touchable>
  );
}

export function DayCard({ day }: { day: TimesheetDay }): ReactNode {
  const t = useT();
  return (
    <Card tone={toneOfFlags(day) ?? 'success'} style={styles.card}>
      <Row spread wrap gap={4}>
        <Text variant="row">{formatDayWithWeekday(t, day.date)}</Text>
        {day.workedMin > 0 && <Text variant="row">{formatDuration(t, day.workedMin)}</Text>}
      </Row>
      <Flags of={day} />
      {day.shifts.map((shift) => (
        <ShiftLine key={shift.id} shift={shift} />
      ))}
    </Card>
  );
}

export function VoidedShiftCard({ shift }: { shift: Shift }): ReactNode {
  const t = useT();
  return (
    <Card tone="neutral" style={styles.card}>
      <Row spread wrap gap={4}>
        <Text variant="row" tone="neutral">
          {formatDayWithWeekday(t, shift.date)}
        </Text>
        <Flags of={shift} />
      </Row>
      <ShiftLine shift={shift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 4 },
  line: { minHeight: TOUCH_SIZE },
});
