import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

interface Props {
  of: LucideIcon;
  tone?: Tone | 'onInk';
  size?: number;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ of: Drawing, tone = 'neutral', size = 20 }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={tone === 'onInk' ? theme.onInk : theme.tones[tone].ink} />
    </View>
  );
}
