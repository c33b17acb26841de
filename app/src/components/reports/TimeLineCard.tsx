import type { TimeLine } from '@tikir/core/reports/timeLines';
import { formatDuration } from '@tikir/core/text/format';
import type { PropsWithChildren, ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

export function TimeLineCard({ line, children }: PropsWithChildren<{ line: TimeLine }>): ReactNode {
  const t = useT();
  const { when, times, minutes, note, tone } = line;
  const rest =
    minutes?.breakMin && t('shifts.breakLength', { duration: formatDuration(t, minutes.breakMin) });

  return (
    <Card tone={tone ?? 'success'}>
      <Column gap={4}>
        <Row spread wrap gap={4}>
          <Text variant="row">{when}</Text>
          {minutes && <Text variant="row">{formatDuration(t, minutes.workedMin)}</Text>}
        </Row>
        {minutes && (
          <Text variant="quiet">{[times.join(', '), rest].filter(Boolean).join(' · ')}</Text>
        )}
        {note ? (
          <Text variant="label" tone={tone ?? 'neutral'}>
            {note}
          </Text>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}
