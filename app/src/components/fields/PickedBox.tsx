import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useT } from '../../hooks/useStore';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useBoxStyles, type FieldProps } from './Field';

interface Props extends FieldProps {
  icon?: LucideIcon;
  picked?: string | null;
  onPress: () => void;
}

/** Looks like a text box, shows what was picked, and opens a picker. */
export function PickedBox({ label, icon, picked, error, onPress }: Props): ReactNode {
  const t = useT();
  const box = useBoxStyles();
  const text = picked ?? t('common.choose');
  const open = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={open}
      style={[box.box, Boolean(error) && box.wrong]}
    >
      {icon && <Icon of={icon} />}
      <Column fill style={styles.text}>
        <Text tone={picked ? undefined : 'neutral'}>{text}</Text>
      </Column>
      <Icon of={ChevronDown} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: 8 } });
