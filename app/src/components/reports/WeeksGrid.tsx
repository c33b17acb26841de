import { monthDayOf, weekdayOf, type Day } from '@tikir/core/calendar/days';
import { DAYS_IN_WEEK } from '@tikir/core/calendar/weeks';
import type { Instance } from '@tikir/core/contract/instances';
import { countStates } from '@tikir/core/reports/taskOverview';
import { formatDayWithWeekday, shortWeekdayName } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { LARGEST_GRID_TEXT, type Tone } from '../../theme/themes';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Tally {
  done: number;
  total: number;
  tone: Tone;
}

/** Excused tasks count neither for nor against. */
function tally(instances: Instance[]): Tally {
  const { done, excused, open } = countStates(instances);
  const counts = { done, total: instances.length - excused };
  if (counts.total === 0) return { ...counts, tone: instances.length > 0 ? 'away' : 'neutral' };
  if (counts.done === counts.total) return { ...counts, tone: 'success' };
  if (open > 0) return { ...counts, tone: 'primary' };
  return { ...counts, tone: counts.done > 0 ? 'warning' : 'danger' };
}

interface Props {
  days: Day[];
  /** The lines of the person's task report. */
  byDay: Map<Day, Instance[]>;
  chosen: Day;
  onChoose: (day: Day) => void;
}

export function WeeksGrid({ days, byDay, chosen, onChoose }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { tones } = useTheme();
  const { today } = useWorkspace();
  // A coming day has only its weekly and monthly tasks yet, so a count of it would be too low.
  const countedOn = (day: Day): Instance[] => (day <= today && byDay.get(day)) || [];
  const soFar = tally(days.flatMap(countedOn));

  const cell = (day: Day): ReactNode => {
    const { done, total, tone } = tally(countedOn(day));
    const hasTasks = countedOn(day).length > 0;
    const whyNone = day > today ? 'instances.dayToCome' : 'instances.nothingThatDay';
    const inWords =
      total > 0
        ? t('instances.progress', { done, total })
        : t(hasTasks ? 'instances.excused' : whyNone);
    return (
      <Touchable
        key={day}
        role="radio"
        aria-checked={day === chosen}
        aria-label={`${formatDayWithWeekday(t, day)}, ${inWords}`}
        onPress={() => onChoose(day)}
        style={styles.column}
      >
        <View
          style={[
            styles.cell,
            hasTasks && { backgroundColor: tones[tone].wash },
            day === chosen && styles.chosen,
          ]}
        >
          <Text
            variant="label"
            tone={hasTasks ? undefined : 'neutral'}
            maxFontSizeMultiplier={LARGEST_GRID_TEXT}
          >
            {monthDayOf(day)}
          </Text>
          {total > 0 && (
            <Text
              variant="badge"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={LARGEST_GRID_TEXT}
              style={styles.count}
            >
              {done}/{total}
            </Text>
          )}
        </View>
      </Touchable>
    );
  };

  return (
    <Card style={styles.card}>
      <Row wrap gap={0} role="radiogroup" aria-label={t('instances.lastFourWeeks')}>
        {days.slice(0, DAYS_IN_WEEK).map((day) => (
          <Text
            key={`name ${day}`}
            variant="badge"
            tone="neutral"
            centred
            maxFontSizeMultiplier={LARGEST_GRID_TEXT}
            style={styles.column}
          >
            {shortWeekdayName(t, weekdayOf(day))}
          </Text>
        ))}
        {days.map(cell)}
      </Row>
      {soFar.total > 0 && (
        <Text variant="quiet" centred>
          {t('instances.progress', { done: soFar.done, total: soFar.total })}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { paddingHorizontal: 6, paddingVertical: 12 },
  column: { width: '14.28%', padding: 1.5 },
  cell: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.text },
  count: { fontSize: 11 },
}));
