import type { ReactNode, RefAttributes } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps, RefAttributes<View> {
  gap?: number;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 12, fill, style, ...props }: Props): ReactNode {
  return <View style={[{ gap }, fill && styles.fill, style]} {...props} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes its children to its two ends. */
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <Column style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
