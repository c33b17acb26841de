import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../common/Text';

const ROOM_FOR_NAME_COLUMN = 600;

/** Seven columns across the screen. On a phone the name stands over them, so nothing scrolls sideways. */
export function GridLine({ name, children }: PropsWithChildren<{ name?: string }>): ReactNode {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= ROOM_FOR_NAME_COLUMN;
  return (
    <View style={[styles.line, isWide && styles.wideLine]}>
      <View style={isWide && styles.nameColumn}>
        {name && (
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
        )}
      </View>
      <View style={[styles.days, isWide && styles.wideDays]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  line: {
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
    backgroundColor: theme.card,
  },
  name: { paddingHorizontal: 6, paddingVertical: 4 },
  days: { flexDirection: 'row' },
  wideLine: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14 },
  nameColumn: { width: 180 },
  wideDays: { flex: 1 },
}));
