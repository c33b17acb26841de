import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../common/Button';

export function ClockButton(props: ButtonProps): ReactNode {
  return <Button {...props} style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { minHeight: 64, paddingHorizontal: 12, borderRadius: 32 },
});
