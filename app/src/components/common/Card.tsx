import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { EDGE_WIDTH, RADIUS, type Tone } from '../../theme/themes';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  /** The colour of its left edge. */
  tone?: Tone;
  /** A card that can be pressed must hold no buttons of its own. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, onPress, style, children }: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [
    styles.card,
    tone && { borderLeftWidth: EDGE_WIDTH, borderLeftColor: tones[tone].edge },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    gap: 8,
    padding: 16,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)',
  },
}));
