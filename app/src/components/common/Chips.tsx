import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { GUTTER } from '../../theme/themes';

/** Lays chips out in as many lines as they need. */
export function Chips(props: ViewProps): ReactNode {
  return <View style={styles.lines} {...props} />;
}

/** Keeps chips to one line, which scrolls from edge to edge, where height is scarce. */
export function ChipLine(props: ViewProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toTheEdges}
      contentContainerStyle={styles.line}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  toTheEdges: { flexGrow: 0, marginHorizontal: -GUTTER },
  line: { gap: 8, paddingHorizontal: GUTTER },
});
