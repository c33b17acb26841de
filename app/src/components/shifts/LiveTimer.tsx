import { useFocusEffect } from '@react-navigation/native';
import type { ShiftTimes } from '@tikir/core/contract/shifts';
import { formatTimer } from '@tikir/core/shifts/format';
import { timerSeconds } from '@tikir/core/shifts/times';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { readNow } from '../../store/state/clock';
import { Text } from '../common/Text';

// Several times a second, so that no second is skipped. It renders only when one has passed.
const READ_EVERY_MS = 250;

/** Worked out from the shift's instants at each reading, so it is right after sleep or a restart. */
export function LiveTimer({
  shift,
  earlierMin,
  size,
}: {
  shift: ShiftTimes;
  earlierMin: number;
  size: number;
}): ReactNode {
  const dispatch = useAppDispatch();
  const read = useCallback(
    () => timerSeconds(shift, dispatch(readNow()), earlierMin),
    [dispatch, shift, earlierMin],
  );
  const [seconds, setSeconds] = useState(read);

  useFocusEffect(
    useCallback(() => {
      setSeconds(read());
      const timer = setInterval(() => setSeconds(read()), READ_EVERY_MS);
      return () => clearInterval(timer);
    }, [read]),
  );

  return (
    <Text
      role="timer"
      centred
      maxFontSizeMultiplier={1.1}
      style={[styles.digits, { fontSize: size, lineHeight: size * 1.25 }]}
    >
      {formatTimer(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
