import type { Minutes } from '@tikir/core/shifts/times';
import { formatDuration } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../hooks/useStore';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

export function Totals({ of: { workedMin, breakMin } }: { of: Minutes }): ReactNode {
  const t = useT();
  const figure = (label: string, minutes: number): ReactNode => (
    <Card style={styles.figure}>
      <Text variant="quiet">{label}</Text>
      <Text variant="row" style={styles.value}>
        {formatDuration(t, minutes)}
      </Text>
    </Card>
  );
  return (
    <Row wrap>
      {figure(t('shifts.worked'), workedMin)}
      {figure(t('shifts.breaks'), breakMin)}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, gap: 2 }, value: { fontSize: 18 } });
