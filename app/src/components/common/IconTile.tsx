import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 44 }: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <Icon of={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
