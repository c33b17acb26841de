import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightTheme } from '../../theme/themes';

/** Tıkır's mark: a tick whose strokes are a clock's two hands. */
export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={22} fill={lightTheme.tones.primary.ink} />
      <G fill="none" stroke={lightTheme.onInk} strokeLinecap="round">
        <Path d="M80.4 37.1A33 33 0 1 1 66.3 21.3" strokeWidth={5} />
        <Path d="M50 24v3M76 50h-3M50 76v-3M24 50h3" strokeWidth={3} opacity={0.6} />
        <Path d="M45 55.2 36.8 47.2M52.5 54.8 75.4 27.6" strokeWidth={7} />
        <Circle cx={49} cy={59} r={4.2} strokeWidth={4.4} />
      </G>
    </Svg>
  );
}
