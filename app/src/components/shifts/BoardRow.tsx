import { useNavigation } from '@react-navigation/native';
import type { BoardEntry } from '@tikir/core/contract/board';
import { formatDuration } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { TOUCH_SIZE } from '../../theme/themes';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { Flags } from './Flags';

export function BoardRow({ entry }: { entry: BoardEntry }): ReactNode {
  const t = useT();
  const when = useWhen();
  const navigation = useNavigation();
  const { memberId, displayName, status, since, workedMin, slotStart, dayOff } = entry;
  const isAwaited = status === 'notStarted';
  const hasWorked = workedMin > 0 || status === 'finished';
  const facts = [
    since && t(status === 'onBreak' ? 'shifts.breakSince' : 'shifts.since', { time: when(since) }),
    hasWorked && t('shifts.workedFor', { duration: formatDuration(t, workedMin) }),
    isAwaited && slotStart && t('shifts.dueAt', { time: slotStart }),
    isAwaited && dayOff && t('schedule.dayOff'),
  ];
  // Someone who isn't on the clock, such as a coach's client, has tasks to look at rather than hours.
  const open = (): void =>
    isAwaited && !entry.needsReview
      ? navigation.navigate('Person', { id: memberId })
      : navigation.navigate('Timesheet', { memberId });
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

const styles = StyleSheet.create({ row: { minHeight: TOUCH_SIZE } });
