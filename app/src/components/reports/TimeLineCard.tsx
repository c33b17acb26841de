import type { TimeReportDay } from '@tikir/core/contract/timeReport';
import { formatLineDay } from '@tikir/core/reports/formatLineDay';
import { formatInAndOut } from '@tikir/core/reports/timeOverview';
import { describeFlags, toneOfFlags } from '@tikir/core/shifts/flags';
import { formatDuration } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

export function TimeLineCard({ day }: { day: TimeReportDay }): ReactNode {
  const t = useT();
  const flags = describeFlags(t, day);
  const tone = toneOfFlags(day);
  const facts = [
    formatInAndOut(day),
    day.breakMin > 0 && t('shifts.breakLength', { duration: formatDuration(t, day.breakMin) }),
  ];
  return (
    <Card tone={tone ?? 'success'}>
      <Column gap={4}>
        <Row spread wrap gap={4}>
          <Text variant="row">{formatLineDay(t, day.date)}</Text>
          <Text variant="row">{formatDuration(t, day.workedMin)}</Text>
        </Row>
        <Text variant="quiet">{facts.filter(Boolean).join(' · ')}</Text>
        {flags ? (
          <Text variant="label" tone={tone ?? 'neutral'}>
            {flags}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}
