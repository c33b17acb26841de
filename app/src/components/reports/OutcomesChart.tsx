import type { TaskCounts } from '@tikir/core/contract/taskReport';
import { formatShare, REPORTED_STATES, STATE_TONES } from '@tikir/core/reports/taskOverview';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-chart-kit';
import { useT } from '../../hooks/useStore';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

const SIZE = 110;

export function OutcomesChart({ totals }: { totals: TaskCounts }): ReactNode {
  const t = useT();
  const theme = useTheme();
  const slices = REPORTED_STATES.filter((state) => totals[state] > 0).map((state) => ({
    state,
    count: totals[state],
    color: theme.tones[STATE_TONES[state]].edge,
  }));
  return (
    <Card>
      <Row gap={8}>
        <View aria-hidden>
          <PieChart
            data={slices}
            accessor="count"
            width={SIZE}
            height={SIZE}
            hasLegend={false}
            // Centres the pie, which otherwise leaves room for the library's own legend.
            paddingLeft={String(SIZE / 4)}
            backgroundColor="transparent"
            chartConfig={{ color: () => theme.text }}
          />
        </View>
        <Column gap={4} fill>
          {slices.map(({ state, color }) => (
            <Row key={state} gap={6} accessible>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Row wrap spread fill gap={0}>
                <Text variant="quiet">{t(`instances.${state}`)}</Text>
                <Text variant="label">{formatShare(t, totals, state)}</Text>
              </Row>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: 5 } });
