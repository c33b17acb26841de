import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.card },
});
