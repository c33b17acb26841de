import type { Instant } from '@tikir/core/calendar/instants';
import type { NamedShift } from '@tikir/core/contract/shifts';
import { formatSpan } from '@tikir/core/shifts/format';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import { formatWhen } from '@tikir/core/text/formatWhen';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Flags } from './Flags';

function Line({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row spread wrap gap={4} accessible>
      <Text tone="neutral">{label}</Text>
      <Text variant="row">{value}</Text>
    </Row>
  );
}

export function ShiftTimesCard({ shift }: { shift: NamedShift }): ReactNode {
  const t = useT();
  const { displayName, date, clockIn, clockOut, breaks } = shift;
  const when = (instant: Instant): string => formatWhen(t, shift, instant, date);
  const tone = shift.needsReview ? 'danger' : 'primary';

  return (
    <Card tone={shift.voided ? 'neutral' : tone}>
      <Caption
        picture={<Avatar name={displayName} />}
        title={displayName}
        help={formatDayWithWeekday(t, date)}
      />
      <Flags of={shift} />
      <Line label={t('shifts.started')} value={when(clockIn)} />
      {breaks.map(({ start, end }, index) => (
        <Line key={index} label={t('shifts.break')} value={formatSpan(shift, start, end)} />
      ))}
      <Line label={t('shifts.ended')} value={clockOut ? when(clockOut) : t('shifts.notEnded')} />
    </Card>
  );
}
