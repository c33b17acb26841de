import { weekdayOf } from '@tikir/core/calendar/days';
import type { Cell } from '@tikir/core/contract/schedule';
import { describeCell, runsOvernight } from '@tikir/core/schedule/describeCell';
import { formatDay, weekdayName } from '@tikir/core/text/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { CELL_TONES } from './cellTones';

function DayCard({ cell }: { cell: Cell }): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  const tone = CELL_TONES[cell.kind];
  return (
    <Card tone={tone} style={styles.card}>
      <Row spread wrap gap={4} accessible>
        <Column gap={2}>
          <Text variant="row">{weekdayName(t, weekdayOf(cell.date))}</Text>
          <Row gap={6}>
            <Text variant="quiet">{formatDay(t, cell.date)}</Text>
            {cell.date === today && <Badge tone="primary" label={t('common.today')} />}
          </Row>
        </Column>
        <Column gap={2} style={styles.plan}>
          <Text variant={cell.kind === 'empty' ? 'quiet' : 'row'} tone={tone}>
            {describeCell(t, cell)}
          </Text>
          {cell.kind === 'hours' && runsOvernight(cell) && (
            <Text variant="quiet">{t('schedule.overnight')}</Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

export function OwnWeek({ cells }: { cells: Cell[] }): ReactNode {
  const t = useT();
  if (cells.every(({ kind }) => kind === 'empty')) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('schedule.nothingPlanned')}
        help={t('schedule.nothingPlannedHelp')}
      />
    );
  }
  return cells.map((cell) => <DayCard key={cell.date} cell={cell} />);
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  plan: { alignItems: 'flex-end' },
});
