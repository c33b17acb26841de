import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  /** With no text there is no banner. */
  text?: string | null;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Banner({ text, tone = 'danger', icon = CircleAlert, children }: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].wash;
  if (!text) return null;
  return (
    <Column gap={8} style={[styles.banner, { backgroundColor }]}>
      <Row gap={10}>
        <Icon of={icon} tone={tone} />
        <Text
          variant="quiet"
          tone={tone}
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
        >
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { padding: 12, borderRadius: RADIUS.card } });
