import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { PendingMark } from '../queue/PendingMark';

interface Props {
  status: string;
  tone: Tone;
  detail?: string;
  pending: boolean;
}

/** The clock card's top line: a status pill with a dot, and a detail at the right. */
export function ClockHead({ status, tone, detail, pending }: Props): ReactNode {
  const { edge, wash } = useTheme().tones[tone];
  return (
    <Row spread wrap gap={8}>
      <Row gap={8}>
        <Row gap={6} style={[styles.pill, { backgroundColor: wash }]}>
          <View style={[styles.dot, { backgroundColor: edge }]} />
          <Text variant="label" tone={tone} aria-live="polite">
            {status}
          </Text>
        </Row>
        {pending && <PendingMark />}
      </Row>
      {detail ? <Text variant="quiet">{detail}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: RADIUS.sheet },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
