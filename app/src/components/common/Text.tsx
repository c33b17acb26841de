import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../../theme/themes';
import { themedStyles, useTheme } from '../../theme/useTheme';

interface Props extends TextProps {
  variant?: 'title' | 'section' | 'row' | 'body' | 'label' | 'quiet' | 'badge';
  tone?: Tone;
  centred?: boolean;
}

export function Text({ variant = 'body', tone, centred, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const isHeading = variant === 'title' || variant === 'section';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      style={[
        styles.text,
        styles[variant],
        tone && { color: tones[tone].ink },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  text: { color: theme.text, flexShrink: 1, minWidth: 0 },
  title: { fontSize: 24, fontWeight: '700' },
  section: { fontSize: 18, fontWeight: '600' },
  row: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, fontWeight: '600' },
  quiet: { fontSize: 14, lineHeight: 20, color: theme.quiet },
  badge: { fontSize: 12, fontWeight: '600' },
  centred: { textAlign: 'center' },
}));
