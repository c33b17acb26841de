import { initialsOf } from '@tikir/core/text/letters';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { Text } from './Text';

/** A person's initials in a circle, or a workspace's first letter on a blue tile. */
export function Avatar({
  name,
  of = 'person',
}: {
  name: string;
  of?: 'person' | 'workspace';
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[of]]}>
      <Text
        variant="row"
        tone="primary"
        allowFontScaling={false}
        style={of === 'workspace' && styles.letter}
      >
        {initialsOf(name, of === 'person' ? 2 : 1)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  avatar: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  person: { borderRadius: 22, backgroundColor: theme.tones.primary.wash },
  workspace: { borderRadius: 10, backgroundColor: theme.tones.primary.ink },
  letter: { color: theme.onInk, fontSize: 20, fontWeight: '700' },
}));
