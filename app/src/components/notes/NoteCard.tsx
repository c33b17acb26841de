import { useNavigation } from '@react-navigation/native';
import type { ListedNote, Note } from '@tikir/core/contract/notes';
import { takesRepliesOn } from '@tikir/core/instances/judgeAction';
import { describeAnswer, formatReading } from '@tikir/core/tasks/describeReading';
import type { Translate } from '@tikir/core/text/translate';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  note: ListedNote;
  onReply: (note: Note) => void;
}

/** What a manager has since done about the answer. */
function describeSince(t: Translate, note: ListedNote): string | null {
  const { wasSentBack, wasMarkedMissed, correctedTo, reading } = note;
  if (wasSentBack) return t(wasMarkedMissed ? 'notes.markedMissed' : 'notes.sentBack');
  if (correctedTo === null) return null;
  return t('notes.correctedTo', { value: formatReading(t, correctedTo, reading) });
}

export function NoteCard({ note, onReply }: Props): ReactNode {
  const t = useT();
  const when = useWhen();
  const navigation = useNavigation();
  const { today } = useWorkspace();
  const { id, title, authorName, at, value, periodEnd, lastReply } = note;
  const isProblem = note.isProblem && note.correctedTo === null;
  const problem = isProblem && t(value === null ? 'instances.unable' : 'notes.outOfRange');
  const facts = [describeSince(t, note), problem, authorName, when(at)];

  return (
    <Card tone={isProblem ? 'warning' : undefined} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Task', { id })} style={styles.words}>
        <Caption title={title} help={facts.filter(Boolean).join(' · ')} />
        <Text numberOfLines={6}>{describeAnswer(t, note)}</Text>
        {lastReply && (
          <Text
            variant="quiet"
            numberOfLines={2}
          >{`${lastReply.authorName}: “${lastReply.note}”`}</Text>
        )}
      </Touchable>
      {takesRepliesOn({ periodEnd }, today) && (
        <Button
          label={t('notes.reply')}
          spokenLabel={t('notes.replyTo', { title })}
          look="plain"
          onPress={() => onReply(note)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    paddingVertical: 0,
    paddingRight: 0,
  },
  words: { flex: 1, gap: 4, paddingVertical: 14 },
});
