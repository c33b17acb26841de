import type { Figure } from '@tikir/core/reports/overview';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

export function TotalCards({ figures }: { figures: Figure[] }): ReactNode {
  const isInPairs = figures.length % 2 === 0;
  return (
    <Row wrap gap={8} style={styles.cards}>
      {figures.map(({ label, text, tone }) => (
        <Card key={label} tone={tone ?? 'neutral'} style={[styles.card, isInPairs && styles.half]}>
          <Column gap={2} accessible role="group" aria-label={`${label}: ${text}`}>
            <Text variant="quiet">{label}</Text>
            <Text variant="row" tone={tone} style={styles.figure}>
              {text}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    minWidth: '26%',
    maxWidth: '100%',
    paddingVertical: 12,
    paddingHorizontal: 10,
  },
  half: { flexBasis: '45%' },
  figure: { fontSize: 18, fontWeight: '700' },
});
