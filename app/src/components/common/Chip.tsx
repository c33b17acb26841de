import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
  /** A radio is one of several; a checkbox is on or off by itself. */
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  label,
  spokenLabel,
  onPress,
  role = 'button',
  chosen = false,
  icon,
}: Props): ReactNode {
  const styles = useStyles();
  const picture = chosen && role === 'checkbox' ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        {picture && <Icon of={picture} size={16} tone={chosen ? 'onInk' : 'neutral'} />}
        <Text variant="label" numberOfLines={2} style={chosen && styles.chosenLabel}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    borderRadius: RADIUS.sheet,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.tile,
  },
  chosen: { backgroundColor: theme.tones.primary.ink, borderColor: theme.tones.primary.ink },
  chosenLabel: { color: theme.onInk },
}));
