import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { GUTTER } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface AddAction {
  label: string;
  onPress: () => void;
}

/** Floats over a list's bottom corner. It carries its words, since a bare plus says too little. */
export function AddButton({ label, onPress }: AddAction): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon of={Plus} tone="onInk" size={22} />
      <Text variant="row" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: 16,
    maxWidth: '85%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 56,
    paddingLeft: 16,
    paddingRight: 22,
    borderRadius: 28,
    backgroundColor: theme.tones.primary.ink,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  label: { color: theme.onInk },
}));
