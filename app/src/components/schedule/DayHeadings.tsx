import { eachDay, monthDayOf, weekdayOf, type Day } from '@tikir/core/calendar/days';
import { weekAround } from '@tikir/core/calendar/weeks';
import { shortWeekdayName } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { LARGEST_GRID_TEXT } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { GridLine } from './GridLine';

/** Screen readers skip these, because each cell names its own day. */
export function DayHeadings({ week }: { week: Day }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { today } = useWorkspace();
  const { from, to } = weekAround(week);
  return (
    <GridLine>
      {eachDay(from, to).map((day) => (
        <View key={day} aria-hidden style={styles.heading}>
          <Text variant="badge" tone="neutral" maxFontSizeMultiplier={LARGEST_GRID_TEXT}>
            {shortWeekdayName(t, weekdayOf(day))}
          </Text>
          <View style={[styles.date, day === today && styles.today]}>
            <Text
              variant="row"
              maxFontSizeMultiplier={LARGEST_GRID_TEXT}
              style={day === today && styles.todayNumber}
            >
              {monthDayOf(day)}
            </Text>
          </View>
        </View>
      ))}
    </GridLine>
  );
}

const useStyles = themedStyles((theme) => ({
  heading: { flex: 1, alignItems: 'center', gap: 2 },
  date: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: theme.tones.primary.ink },
  todayNumber: { color: theme.onInk },
}));
