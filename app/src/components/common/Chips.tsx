import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lays chips out in as many lines as they need. */
export function Chips(props: ViewProps): ReactNode {
  return <View style={styles.chips} {...props} />;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
