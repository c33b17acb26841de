import type { DayRange } from '@tikir/core/calendar/days';
import type { TimeReport } from '@tikir/core/contract/timeReport';
import { formatBarHours, hoursChart } from '@tikir/core/reports/hoursChart';
import { formatDuration } from '@tikir/core/text/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit';
import { useT } from '../../hooks/useStore';
import { LARGEST_GRID_TEXT } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

const BARS_HEIGHT = 96;
// The library draws its bars in the top three quarters, and scales them from a width of 32.
const CHART_HEIGHT = BARS_HEIGHT / 0.75;
const LIBRARY_BAR_WIDTH = 32;
const WIDEST_COLUMN = 96;

export function HoursChart({ range, report }: { range: DayRange; report: TimeReport }): ReactNode {
  const t = useT();
  const { edge } = useTheme().tones.primary;
  const [width, setWidth] = useState(0);
  const { title, bars } = hoursChart(t, range, report);
  const spoken = bars.map(({ label, workedMin }) => `${label} ${formatDuration(t, workedMin)}`);
  return (
    <Card>
      <Text variant="row">{title}</Text>
      <Column
        gap={4}
        accessible
        role="img"
        aria-label={spoken.join(', ')}
        style={[styles.chart, { maxWidth: bars.length * WIDEST_COLUMN }]}
      >
        <View
          style={styles.bars}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <BarChart
            data={{ labels: [], datasets: [{ data: bars.map(({ workedMin }) => workedMin) }] }}
            width={width}
            height={CHART_HEIGHT}
            fromZero
            showBarTops={false}
            withInnerLines={false}
            withHorizontalLabels={false}
            yAxisLabel=""
            yAxisSuffix=""
            style={{ paddingTop: 0, paddingRight: 0 }}
            chartConfig={{
              color: () => edge,
              barPercentage: width / bars.length / 2 / LIBRARY_BAR_WIDTH,
              barRadius: 4,
              fillShadowGradientFromOpacity: 1,
              fillShadowGradientToOpacity: 1,
              backgroundGradientFromOpacity: 0,
              backgroundGradientToOpacity: 0,
            }}
          />
        </View>
        {/* Our own labels, because the library's don't wrap. */}
        <Row gap={0} style={styles.labels}>
          {bars.map(({ label, workedMin }, index) => (
            <Column key={index} gap={0} fill>
              <Text variant="badge" centred maxFontSizeMultiplier={LARGEST_GRID_TEXT}>
                {formatBarHours(t, workedMin)}
              </Text>
              <Text
                variant="quiet"
                centred
                maxFontSizeMultiplier={LARGEST_GRID_TEXT}
                style={styles.label}
              >
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', alignSelf: 'center' },
  bars: { height: BARS_HEIGHT, overflow: 'hidden' },
  labels: { alignItems: 'flex-start' },
  label: { fontSize: 12, lineHeight: 16, paddingHorizontal: 3 },
});
