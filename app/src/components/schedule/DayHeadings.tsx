import { eachDay, monthDayOf, weekdayOf, type Day } from '@tikir/core/calendar/days';
import { weekAround } from '@tikir/core/calendar/weeks';
import { formatDayWithWeekday, shortWeekdayName } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { LARGEST_GRID_TEXT, TOUCH_SIZE } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { GridLine } from './GridLine';

export function DayHeadings({
  week,
  onChoose,
}: {
  week: Day;
  onChoose: (day: Day) => void;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { today } = useWorkspace();
  const { from, to } = weekAround(week);
  return (
    <GridLine>
      {eachDay(from, to).map((day) => (
        <Touchable
          key={day}
          aria-label={`${formatDayWithWeekday(t, day)}: ${t('schedule.dayOffForAll')}`}
          onPress={() => onChoose(day)}
          style={styles.heading}
        >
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
        </Touchable>
      ))}
    </GridLine>
  );
}

const useStyles = themedStyles((theme) => ({
  heading: { flex: 1, alignItems: 'center', gap: 2, minHeight: TOUCH_SIZE },
  date: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: theme.tones.primary.ink },
  todayNumber: { color: theme.onInk },
}));
