import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Tone } from '../../theme/themes';
import { themedStyles, useTheme } from '../../theme/useTheme';

interface Props {
  label: string;
  done: number;
  total: number;
  tone?: Tone;
}

export function ProgressBar({ label, done, total, tone = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].edge;
  const percent = total === 0 ? 0 : (100 * done) / total;
  const width = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <Animated.View style={[styles.bar, { backgroundColor }, width]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: 8, marginTop: 4, borderRadius: 4, backgroundColor: theme.border },
  bar: { height: 8, borderRadius: 4 },
}));
