import { monthDayOf } from '@tikir/core/calendar/days';
import { ascending } from '@tikir/core/collections';
import type { Instance } from '@tikir/core/contract/instances';
import { describeRange, formatNumber, formatReading } from '@tikir/core/tasks/describeReading';
import { monthName } from '@tikir/core/text/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit';
import { useT } from '../../hooks/useStore';
import { useTheme } from '../../theme/useTheme';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

const HEIGHT = 170;
const MOST_LABELS = 5;

/** One task's readings, oldest first. Those out of range are marked. With fewer than two there is no chart. */
export function ReadingsChart({ instances }: { instances: Instance[] }): ReactNode {
  const t = useT();
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const points = instances
    .flatMap(({ value, ...instance }) => (value === null ? [] : { ...instance, value }))
    .sort((a, b) => ascending(a.dueDate, b.dueDate));
  const last = points.at(-1);
  if (!last || points.length < 2) return null;

  const { title, reading } = last;
  const values = points.map(({ value }) => value);
  const range = reading && describeRange(t, reading);
  const figures = t('notes.chart', {
    count: points.length,
    lowest: formatNumber(t, Math.min(...values)),
    highest: formatNumber(t, Math.max(...values)),
    last: formatReading(t, last.value, reading),
  });
  const labelEvery = Math.ceil(points.length / MOST_LABELS);
  const labels = points.map(({ answeredOn, dueDate, periodEnd }, place) => {
    // A manager may have entered it after its period.
    const day = answeredOn && answeredOn <= periodEnd ? answeredOn : dueDate;
    return place % labelEvery ? '' : `${monthDayOf(day)} ${monthName(t, day).slice(0, 3)}`;
  });

  return (
    <Card>
      <Caption title={title} help={figures} />
      <View
        aria-hidden
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            data={{ labels, datasets: [{ data: values }] }}
            width={width}
            height={HEIGHT}
            segments={new Set(values).size > 1 ? 2 : 1}
            transparent
            withShadow={false}
            withVerticalLines={false}
            formatYLabel={(label) => formatNumber(t, Number(label))}
            getDotColor={(_value, place) =>
              theme.tones[points[place]?.outOfRange ? 'danger' : 'primary'].ink
            }
            chartConfig={{
              color: () => theme.tones.primary.ink,
              labelColor: () => theme.quiet,
              strokeWidth: 2,
              propsForBackgroundLines: { stroke: theme.border },
              propsForLabels: { fontFamily: 'sans-serif' },
            }}
            style={styles.chart}
          />
        )}
      </View>
      {range ? <Text variant="quiet">{t('notes.shouldBe', { range })}</Text> : null}
    </Card>
  );
}

// The library takes the room for its vertical axis from `paddingRight`.
const styles = StyleSheet.create({ plot: { height: HEIGHT }, chart: { paddingRight: 48 } });
