import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import type { Binding } from '../../hooks/useSchemaForm';
import { TOUCH_SIZE } from '../../theme/themes';
import { Caption } from '../common/Caption';
import { Row } from '../common/Layout';
import type { FieldProps } from './Field';

export function SwitchField({
  label,
  help,
  value,
  onChange,
}: FieldProps & Binding<boolean>): ReactNode {
  return (
    <Row>
      {/* A switch alone is a small target, so its words flip it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Caption title={label} help={help} />
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_SIZE },
});
