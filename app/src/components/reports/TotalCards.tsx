import type { InstanceState } from '@tikir/core/contract/instances';
import type { Figure } from '@tikir/core/reports/overview';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { FigureCell } from './FigureCell';

interface Props {
  figures: Figure[];
  onOpen?: (state: InstanceState) => void;
}

export function TotalCards({ figures, onOpen }: Props): ReactNode {
  const isInPairs = figures.length % 2 === 0;
  return (
    <Row wrap gap={8} style={styles.cards}>
      {figures.map((figure) => (
        <Card
          key={figure.label}
          tone={figure.tone ?? 'neutral'}
          style={[styles.card, isInPairs && styles.half]}
        >
          <FigureCell figure={figure} onOpen={onOpen} isTotal style={styles.figure} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flexGrow: 1, minWidth: '26%', maxWidth: '100%', padding: 0 },
  half: { flexBasis: '45%' },
  figure: { gap: 2, paddingVertical: 12, paddingHorizontal: 10 },
});
