import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useT } from '../../hooks/useStore';
import { RADIUS, TOUCH_SIZE, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `filled` is for a screen's one main action. */
  look?: 'filled' | 'soft' | 'plain';
  tone?: Tone;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
  /** For screen readers, where the label alone doesn't say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

// Not Paper's button, which cuts a long label short instead of wrapping it.
export function Button({
  label,
  onPress,
  look = 'filled',
  tone = 'primary',
  icon,
  busy,
  disabled,
  fill,
  spokenLabel,
  style,
}: ButtonProps): ReactNode {
  const t = useT();
  const theme = useTheme();
  const { ink, wash } = theme.tones[tone];
  const backgroundColor = { filled: ink, soft: wash, plain: 'transparent' }[look];
  const color = look === 'filled' ? theme.onInk : ink;
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        look === 'filled' && styles.tall,
        fill && styles.fill,
        { backgroundColor },
        style,
      ]}
    >
      {busy && <ActivityIndicator color={color} aria-label={t('common.loading')} />}
      {icon && !busy && <Icon of={icon} tone={look === 'filled' ? 'onInk' : tone} />}
      <Text variant="row" centred style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  tall: { minHeight: 52 },
  fill: { flexGrow: 1, flexShrink: 1 },
});
