import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { RADIUS, TOUCH_SIZE } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function FoldButton({
  title,
  isOpen,
  onPress,
}: {
  title: string;
  isOpen: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable aria-expanded={isOpen} onPress={() => onPress()} style={useStyles().fold}>
      <Caption title={title}>
        <Icon of={isOpen ? ChevronUp : ChevronDown} />
      </Caption>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  fold: {
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    backgroundColor: theme.tile,
  },
}));
