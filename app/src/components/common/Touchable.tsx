import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';

interface Props extends Omit<TouchableRippleProps, 'style' | 'children'>, PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. */
export function Touchable({ style, onPress, children, ...props }: Props): ReactNode {
  return (
    <TouchableRipple
      role="button"
      // Keeps the ripple inside round corners.
      borderless
      style={[styles.clear, style, props.disabled && styles.dim]}
      {...useDoubleTapGuard(props['aria-label'], onPress)}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Paper's grey under a mouse would leave quiet text short of 4.5:1.
  clear: { backgroundColor: 'transparent' },
  dim: { opacity: 0.6 },
});
