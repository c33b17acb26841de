import type { InstanceState } from '@tikir/core/contract/instances';
import type { PersonFigures } from '@tikir/core/reports/overview';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../theme/themes';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { FigureCell } from './FigureCell';

interface Props {
  person: PersonFigures;
  onPress: () => void;
  onOpenFigure?: (state: InstanceState) => void;
}

// A row of the table. Not Paper's DataTable, which cuts cells short where six share a phone's width.
export function PersonFiguresCard({
  person: { displayName, figures },
  onPress,
  onOpenFigure,
}: Props): ReactNode {
  // Counts of tasks fit one line, but hours need room.
  const isInPairs = figures.some(({ state }) => !state);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.name}>
        <Caption title={displayName}>
          <Icon of={ChevronRight} />
        </Caption>
      </Touchable>
      <Row wrap gap={4}>
        {figures.map((figure) => (
          <FigureCell
            key={figure.label}
            figure={figure}
            name={displayName}
            onOpen={onOpenFigure}
            style={[styles.cell, isInPairs && styles.half]}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The last figure's spare room serves as the right margin, so that five fit a small phone.
  card: { gap: 0, paddingVertical: 4, paddingLeft: 12, paddingRight: 0 },
  name: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingRight: 12 },
  cell: { flexGrow: 1, minWidth: 44, minHeight: TOUCH_SIZE },
  half: { flexBasis: '45%' },
});
