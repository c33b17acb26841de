import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import type { TaskLine } from '../../hooks/taskLines';
import { useT } from '../../hooks/useStore';
import { EDGE_WIDTH, TOUCH_SIZE } from '../../theme/themes';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PendingMark } from '../queue/PendingMark';
import { describeLine, isOwed, ownWords, remarksOn, titleOf } from './describeLine';
import { StateCircle, toneOf } from './StateCircle';

interface Props {
  line: TaskLine;
  /** Opens the note sheet. It must be the same function on every render. */
  onOpen: (line: TaskLine) => void;
  /** In place of the task's title, where every row is the same task. */
  heading?: string;
  hideDetails?: boolean;
  /** Where a heading or the page already says whose the rows are. */
  hideNames?: boolean;
}

function Row({ line, onOpen, heading, hideDetails, hideNames }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const open = useWorkspace();
  const { instance } = line;
  const { id, state, pending } = instance;
  const title = heading ?? titleOf(line, open.today);
  const tone = toneOf(line, open.today);
  const status = describeLine(t, line, open, !hideNames);
  const words = ownWords(t, line);
  const remarks = remarksOn(t, line);
  // Only what needs attention has a coloured edge.
  const edge =
    tone === 'danger' || tone === 'warning' ? tone : remarks.find((remark) => remark.tone)?.tone;
  const showDetails = (): void => navigation.navigate('Task', { id });
  return (
    <Card tone={edge} style={[styles.card, !edge && styles.inLineWithEdges]}>
      <Touchable
        role="checkbox"
        aria-checked={state === 'done'}
        aria-label={[title, status, words, ...remarks.map(({ text }) => text)]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(line)}
        style={styles.tick}
      >
        <StateCircle state={isOwed(instance, open.today) ? 'open' : state} tone={tone} />
        <Column gap={2} fill>
          <Text variant="row">{title}</Text>
          {status ? <Text variant="quiet">{status}</Text> : null}
          {words ? (
            <Text numberOfLines={hideDetails ? undefined : 4} style={styles.note}>
              {words}
            </Text>
          ) : null}
          {remarks.map((remark, place) => (
            <Text
              key={place}
              variant="quiet"
              tone={remark.tone}
              numberOfLines={hideDetails ? undefined : 3}
            >
              {remark.text}
            </Text>
          ))}
        </Column>
      </Touchable>
      {hideDetails ? (
        <View style={styles.margin} />
      ) : (
        <Touchable
          aria-label={t('instances.details', { title })}
          onPress={showDetails}
          style={styles.details}
        >
          <Icon of={ChevronRight} size={22} />
        </Touchable>
      )}
      {/* Laid over the corner, so that the row doesn't change size as it comes and goes. */}
      <View style={styles.corner}>{pending && <PendingMark />}</View>
    </Card>
  );
}

/** Lines are rebuilt after each tick, so they are compared by value: only the ticked row renders. */
export const TaskRow = memo(Row, isEqual);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  inLineWithEdges: { paddingLeft: EDGE_WIDTH },
  tick: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingLeft: 12,
    paddingVertical: 10,
  },
  note: { fontSize: 14, lineHeight: 20 },
  details: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  margin: { width: 32 },
  corner: { position: 'absolute', top: 4, right: 8, pointerEvents: 'none' },
});
