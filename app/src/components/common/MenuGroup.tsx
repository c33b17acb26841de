import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { Card } from './Card';

/** Rows in one card, with a line between each two. */
export function MenuGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <View style={styles.lines}>{children}</View>
    </Card>
  );
}

// The lines are the ground showing through the gaps, so a row that renders nothing leaves none.
const useStyles = themedStyles((theme) => ({
  group: { padding: 0, borderRadius: RADIUS.group },
  lines: { gap: 1, overflow: 'hidden', borderRadius: RADIUS.group, backgroundColor: theme.border },
}));
