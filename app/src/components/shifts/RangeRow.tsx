import type { DayRange } from '@tikir/core/calendar/days';
import { formatDays } from '@tikir/core/text/formatDays';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { RangeChip } from '../reports/RangeChip';

/** Names the days on show, beside the chip that changes them. */
export function RangeRow(range: Binding<DayRange>): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  return (
    <Row spread wrap gap={4}>
      <Text variant="section">{formatDays(t, range.value, today)}</Text>
      <RangeChip {...range} />
    </Row>
  );
}
