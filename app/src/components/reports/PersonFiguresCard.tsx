import type { PersonFigures } from '@tikir/core/reports/overview';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

interface Props {
  person: PersonFigures;
  onPress: () => void;
}

// A row of the table. Not Paper's DataTable, which cuts cells short where six share a phone's width.
export function PersonFiguresCard({ person: { displayName, figures }, onPress }: Props): ReactNode {
  const isInPairs = figures.length % 2 === 0;
  return (
    <Card onPress={onPress}>
      <Caption title={displayName}>
        <Icon of={ChevronRight} />
      </Caption>
      <Row wrap gap={4}>
        {figures.map(({ label, text, tone }) => (
          <Column key={label} gap={0} style={[styles.cell, isInPairs && styles.half]}>
            <Text variant="quiet" style={styles.label}>
              {label}
            </Text>
            <Text variant="row" tone={tone}>
              {text}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  half: { flexBasis: '45%' },
  label: { fontSize: 12 },
});
