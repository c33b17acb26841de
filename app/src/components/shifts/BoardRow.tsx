import { useNavigation } from '@react-navigation/native';
import { addDays, endOfMonth, startOfMonth, type Day } from '@tikir/core/calendar/days';
import type { BoardEntry } from '@tikir/core/contract/board';
import { formatDay, formatDuration } from '@tikir/core/text/format';
import type { Translate } from '@tikir/core/text/translate';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { TOUCH_SIZE } from '../../theme/themes';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { Flags } from './Flags';

function describeUnended(t: Translate, date: Day, today: Day): string {
  if (date === today) return t('shifts.unendedToday');
  if (date === addDays(today, -1)) return t('shifts.unendedYesterday');
  return t('shifts.unendedOn', { day: formatDay(t, date) });
}

export function BoardRow({ entry }: { entry: BoardEntry }): ReactNode {
  const t = useT();
  const when = useWhen();
  const navigation = useNavigation();
  const { today } = useWorkspace();
  const { memberId, displayName, status, since, workedMin, slotStart, dayOff, unendedShift } =
    entry;
  const isAwaited = status === 'notStarted';
  // A shift that needs review adds no minutes yet, which is not the same as none worked.
  const hasWorked = (status === 'finished' && !entry.needsReview) || (workedMin > 0 && !since);
  const clockFacts = unendedShift
    ? [describeUnended(t, unendedShift.date, today)]
    : [
        since &&
          t(status === 'onBreak' ? 'shifts.breakSince' : 'shifts.since', { time: when(since) }),
        hasWorked && t('shifts.workedFor', { duration: formatDuration(t, workedMin) }),
      ];
  const facts = [
    ...clockFacts,
    isAwaited && slotStart && t('shifts.dueAt', { time: slotStart }),
    isAwaited && dayOff && t('schedule.dayOff'),
  ];

  const open = (): void => {
    if (unendedShift) return navigation.navigate('Shift', { id: unendedShift.id });
    // Someone who isn't on the clock, such as a coach's client, has tasks to look at rather than hours.
    if (isAwaited && !entry.needsReview) return navigation.navigate('Member', { id: memberId });
    // On the first of a month, last night's shift lies in the month before.
    const from = startOfMonth(addDays(today, -1));
    navigation.navigate('Timesheet', { memberId, from, to: endOfMonth(today) });
  };

  return (
    <Touchable onPress={open}>
      <Row style={styles.row}>
        <Avatar name={displayName} />
        <Column gap={4} fill>
          <Caption title={displayName} help={facts.filter(Boolean).join(' · ')} />
          <Flags of={entry} />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_SIZE, paddingVertical: 6 } });
