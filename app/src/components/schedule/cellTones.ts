import type { Cell } from '@tikir/core/contract/schedule';
import type { Tone } from '../../theme/themes';

export const CELL_TONES: Record<Cell['kind'], Tone> = {
  hours: 'primary',
  dayOff: 'neutral',
  onLeave: 'away',
  empty: 'neutral',
};
