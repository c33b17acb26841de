import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GUTTER } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';

export function Footer({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().footer, style]} {...props} />;
}

const useStyles = themedStyles((theme) => ({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: theme.border,
    backgroundColor: theme.background,
  },
}));
