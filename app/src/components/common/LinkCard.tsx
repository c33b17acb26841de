import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, type Tone } from '../../theme/themes';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  help?: string;
  /** How many lines each of the two may take. */
  lines?: number;
  spokenLabel?: string;
  onPress: () => void;
}

/** A low card that says one thing and leads to the rest. */
export function LinkCard({
  icon,
  tone,
  title,
  help,
  lines = 1,
  spokenLabel,
  onPress,
}: Props): ReactNode {
  return (
    <Card tone={tone} style={styles.card}>
      <Touchable aria-label={spokenLabel} onPress={() => onPress()} style={styles.link}>
        <Icon of={icon} tone={tone} />
        <Column gap={0} fill>
          <Text variant="label" numberOfLines={lines}>
            {title}
          </Text>
          {help ? (
            <Text variant="quiet" numberOfLines={lines}>
              {help}
            </Text>
          ) : null}
        </Column>
        <Icon of={ChevronRight} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
});
