import type { BoardStatus } from '@tikir/core/contract/board';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Coffee from 'lucide-react-native/icons/coffee';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { Tone } from '../../theme/themes';

export const STATUS_LOOKS: Record<BoardStatus, { tone: Tone; icon: LucideIcon }> = {
  working: { tone: 'success', icon: CirclePlay },
  onBreak: { tone: 'warning', icon: Coffee },
  finished: { tone: 'primary', icon: CircleCheck },
  onLeave: { tone: 'away', icon: TreePalm },
  notStarted: { tone: 'neutral', icon: CircleDashed },
};
