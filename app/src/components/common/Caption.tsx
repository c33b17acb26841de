import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  /** An avatar or an icon tile. */
  picture?: ReactNode;
  title: string;
  help?: string | null;
  /** It stands under the words, where it can't squeeze them. */
  badge?: ReactNode;
}

/** The usual row: a picture, a title over a quiet line, and its children at the right. */
export function Caption({ picture, title, help, badge, children }: Props): ReactNode {
  return (
    <Row>
      {picture}
      <Column gap={2} fill>
        <Text variant="row">{title}</Text>
        {help ? <Text variant="quiet">{help}</Text> : null}
        {badge ? <Row>{badge}</Row> : null}
      </Column>
      {children}
    </Row>
  );
}
