import { initialsOf } from '@tikir/core/text/letters';
import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { themedStyles } from '../../theme/useTheme';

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
    <PaperAvatar.Text
      aria-hidden
      size={44}
      label={initialsOf(name, of === 'person' ? 2 : 1)}
      maxFontSizeMultiplier={1}
      style={styles[of]}
      labelStyle={of === 'person' ? styles.initials : styles.letter}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  person: { backgroundColor: theme.tones.primary.wash },
  workspace: { borderRadius: 10, backgroundColor: theme.tones.primary.ink },
  initials: { color: theme.tones.primary.ink, fontSize: 16, lineHeight: 28, fontWeight: '600' },
  letter: { color: theme.onInk, fontSize: 20, lineHeight: 28, fontWeight: '700' },
}));
