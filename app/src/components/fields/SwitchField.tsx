import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import type { Binding } from '../../hooks/useSchemaForm';
import { TOUCH_SIZE } from '../../theme/themes';
import { Caption } from '../common/Caption';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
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
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Caption title={label} help={help} />
      </Touchable>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_SIZE },
});
