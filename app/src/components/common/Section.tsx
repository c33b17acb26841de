import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/themes';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  tone?: Tone;
  link?: Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>;
}

/** A heading and what stands under it. With no children it serves as a heading in a list. */
export function Section({ title, tone, link, children }: Props): ReactNode {
  return (
    <Column style={styles.section}>
      <Row spread>
        <Text variant="section" tone={tone}>
          {title}
        </Text>
        {link && <Button {...link} look="plain" style={styles.link} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 12 },
  link: { flexShrink: 1, marginVertical: -12, paddingHorizontal: 0 },
});
