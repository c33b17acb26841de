import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAutoFocus } from '../../hooks/useAutoFocus';
import type { Binding } from '../../hooks/useSchemaForm';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { useBoxStyles } from './Field';

export interface TextBoxProps extends Binding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  icon?: LucideIcon;
  /** A button at its right end. */
  button?: ReactNode;
}

export function TextBox({
  label,
  icon,
  button,
  error,
  onChange,
  style,
  ...input
}: TextBoxProps): ReactNode {
  const box = useBoxStyles();
  const { quiet } = useTheme();
  const focusing = useAutoFocus(input.autoFocus);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[box.box, Boolean(error) && box.wrong, focused && box.focused]}>
      {icon && <Icon of={icon} />}
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholderTextColor={quiet}
        style={[box.input, input.multiline && styles.tall, style]}
        {...input}
        {...focusing}
      />
      {button && <View style={styles.button}>{button}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
  button: { marginRight: -12 },
});
