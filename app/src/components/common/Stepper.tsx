import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface Step {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Moves a screen back and forth by a day or a week. */
export function Stepper({
  title,
  back,
  forward,
}: {
  title: string;
  back: Step;
  forward: Step;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <Row spread gap={0}>
        <IconButton icon={ChevronLeft} {...back} />
        <Text variant="row" centred aria-live="polite">
          {title}
        </Text>
        <IconButton icon={ChevronRight} {...forward} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
