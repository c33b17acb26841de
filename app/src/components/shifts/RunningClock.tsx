import type { ClockTapKind, ShiftTimes } from '@tikir/core/contract/shifts';
import { openBreakOf } from '@tikir/core/shifts/times';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { TOUCH_SIZE } from '../../theme/themes';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { PendingMark } from '../queue/PendingMark';
import { ClockButton } from './ClockButton';
import { ClockHead } from './ClockHead';
import { LiveTimer } from './LiveTimer';
import { STATUS_LOOKS } from './statusLooks';

interface Props {
  shift: ShiftTimes;
  /** Worked in the day's earlier shifts. The timer goes on from there. */
  earlierMin: number;
  /** On one line, as Home has it. */
  compact: boolean;
  pending: boolean;
  saving: boolean;
  onTap: (kind: ClockTapKind) => void;
}

export function RunningClock({
  shift,
  earlierMin,
  compact,
  pending,
  saving,
  onTap,
}: Props): ReactNode {
  const t = useT();
  const when = useWhen();
  const runningBreak = openBreakOf(shift);
  const status = runningBreak ? 'onBreak' : 'working';
  const { tone } = STATUS_LOOKS[status];
  const workingSince = earlierMin > 0 ? 'shifts.backSince' : 'shifts.since';
  const since = t(runningBreak ? 'shifts.breakSince' : workingSince, {
    time: when(runningBreak?.start ?? shift.clockIn),
  });
  const Control = compact ? Button : ClockButton;
  const buttons = (
    <Row wrap gap={8}>
      <Control
        label={t(runningBreak ? 'shifts.endBreak' : 'shifts.break')}
        {...(!compact && { icon: runningBreak ? Play : Coffee })}
        look={runningBreak ? 'filled' : 'soft'}
        tone={runningBreak ? 'primary' : 'warning'}
        fill
        disabled={saving}
        style={styles.low}
        onPress={() => onTap(runningBreak ? 'break/end' : 'break/start')}
      />
      <Control
        label={t(compact && !runningBreak ? 'shifts.endInShort' : 'shifts.end')}
        spokenLabel={t('shifts.end')}
        {...(!compact && { icon: Square })}
        look={runningBreak ? 'soft' : 'filled'}
        tone="danger"
        fill
        disabled={saving}
        style={styles.low}
        onPress={() => onTap('clock-out')}
      />
    </Row>
  );

  if (compact) {
    return (
      <Card tone={tone} style={styles.line}>
        <Column gap={0}>
          <LiveTimer shift={shift} earlierMin={earlierMin} size={20} />
          <Row gap={4}>
            <Text
              variant="badge"
              tone={tone}
              aria-live="polite"
              aria-label={`${t(`shifts.${status}`)}, ${since}`}
            >
              {t(`shifts.${status}`)}
            </Text>
            {pending && <PendingMark />}
          </Row>
        </Column>
        {buttons}
      </Card>
    );
  }
  return (
    <Card tone={tone}>
      <ClockHead status={t(`shifts.${status}`)} tone={tone} detail={since} pending={pending} />
      <LiveTimer shift={shift} earlierMin={earlierMin} size={44} />
      {buttons}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 8,
  },
  low: { minHeight: TOUCH_SIZE, paddingHorizontal: 14 },
});
