import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Tone } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  help?: string;
  tone?: Tone;
  onPress: () => void;
}

export function MenuRow({ icon, title, help, tone, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Caption picture={<IconTile icon={icon} tone={tone} />} title={title} help={help}>
        {children}
        <Icon of={ChevronRight} />
      </Caption>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { paddingHorizontal: 16, paddingVertical: 12, backgroundColor: theme.card },
}));
