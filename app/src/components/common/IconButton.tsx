import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { TOUCH_SIZE, type Tone } from '../../theme/themes';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: Props): ReactNode {
  return (
    <PaperIconButton
      icon={() => <Icon of={icon} tone={tone} size={22} />}
      aria-label={label}
      disabled={disabled}
      // Paper's own would reach into the next button.
      hitSlop={0}
      style={[styles.button, disabled && styles.dim]}
      {...useDoubleTapGuard(label, () => onPress())}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0 },
  dim: { opacity: 0.6 },
});
