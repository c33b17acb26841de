import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/themes';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  help?: string;
  tone?: Tone;
}

/** Says why there is nothing here. Its children are the buttons for what to do next. */
export function EmptyState({ icon, title, help, tone, children }: Props): ReactNode {
  return (
    <Column style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text variant="section" centred>
        {title}
      </Text>
      {help ? (
        <Text variant="quiet" centred>
          {help}
        </Text>
      ) : null}
      <Column gap={8} style={styles.buttons}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 4 },
  empty: { alignItems: 'center', paddingVertical: 32, paddingHorizontal: 12 },
});
