import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Switch } from 'react-native-paper';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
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
  const guard = useDoubleTapGuard(label, onChange);
  // A switch reports no touch, so the view around it notes one on its way in.
  const noteTouch = (event: GestureResponderEvent): boolean => {
    guard.onPressIn(event);
    return false;
  };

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
      <View onStartShouldSetResponderCapture={noteTouch}>
        <Switch aria-label={label} value={value} onValueChange={guard.onPress} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_SIZE },
});
