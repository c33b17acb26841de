import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It dims while it is pressed. */
export function Touchable({ style, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dim]}
      {...useDoubleTapGuard(props['aria-label'], onPress)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dim: { opacity: 0.6 } });
