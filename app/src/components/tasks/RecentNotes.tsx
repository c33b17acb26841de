import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectAgenda } from '../../store/selectors';
import { Chip } from '../common/Chip';

/** The person's own last notes on a task, each one tap away. One line, to leave room for the keyboard. */
export function RecentNotes({
  taskDefId,
  onPick,
}: {
  taskDefId: string;
  onPick: (note: string) => void;
}): ReactNode {
  const t = useT();
  const notes = useAppSelector(selectAgenda)?.tasks.find(({ id }) => id === taskDefId)?.recentNotes;
  if (!notes?.length) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('tasks.recentNotes')}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}
    >
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <Chip label={note} onPress={() => onPick(note)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ line: { gap: 8 }, note: { maxWidth: 220 } });
