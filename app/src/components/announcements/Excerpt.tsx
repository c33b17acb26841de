import type { ReactNode } from 'react';
import { Text } from '../common/Text';

/** A text's first lines. Its line breaks go, or a greeting and a blank line would fill them. */
export function Excerpt({ text, lines }: { text: string; lines: number }): ReactNode {
  return <Text numberOfLines={lines}>{text.replace(/\s+/g, ' ')}</Text>;
}
