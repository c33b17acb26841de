import type { ClockTapKind, ShiftTimes } from '@tikir/core/contract/shifts';
import { openBreakOf } from '@tikir/core/shifts/times';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { ClockButton } from './ClockButton';
import { ClockHead } from './ClockHead';
import { LiveTimer } from './LiveTimer';
import { STATUS_LOOKS } from './statusLooks';

interface Props {
  shift: ShiftTimes;
  /** Worked in the day's earlier shifts. The timer goes on from there. */
  earlierMin: number;
  pending: boolean;
  saving: boolean;
  onTap: (kind: ClockTapKind) => void;
}

export function RunningClock({ shift, earlierMin, pending, saving, onTap }: Props): ReactNode {
  const t = useT();
  const when = useWhen();
  const runningBreak = openBreakOf(shift);
  const status = runningBreak ? 'onBreak' : 'working';
  const { tone } = STATUS_LOOKS[status];
  const workingSince = earlierMin > 0 ? 'shifts.backSince' : 'shifts.since';
  const since = t(runningBreak ? 'shifts.breakSince' : workingSince, {
    time: when(runningBreak?.start ?? shift.clockIn),
  });
  return (
    <Card tone={tone}>
      <ClockHead status={t(`shifts.${status}`)} tone={tone} detail={since} pending={pending} />
      <LiveTimer shift={shift} earlierMin={earlierMin} />
      <Row wrap gap={8}>
        <ClockButton
          label={t(runningBreak ? 'shifts.endBreak' : 'shifts.break')}
          icon={runningBreak ? Play : Coffee}
          look={runningBreak ? 'filled' : 'soft'}
          tone={runningBreak ? 'primary' : 'warning'}
          fill
          disabled={saving}
          onPress={() => onTap(runningBreak ? 'break/end' : 'break/start')}
        />
        <ClockButton
          label={t('shifts.end')}
          icon={Square}
          look={runningBreak ? 'soft' : 'filled'}
          tone="danger"
          fill
          disabled={saving}
          onPress={() => onTap('clock-out')}
        />
      </Row>
    </Card>
  );
}
