import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../components/common/Layout';
import { themedStyles } from '../theme/useTheme';

const HEIGHT = 64;

export function HeaderBar({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Row gap={0} style={[useStyles().bar, { paddingTop: top, minHeight: top + HEIGHT }]}>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    paddingHorizontal: 8,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
    backgroundColor: theme.card,
  },
}));
