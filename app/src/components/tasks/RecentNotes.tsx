import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectAgenda } from '../../store/selectors';
import { Chip } from '../common/Chip';
import { ChipLine } from '../common/Chips';

/** The person's own last notes on a task, each one tap away. */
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
    <ChipLine role="group" aria-label={t('tasks.recentNotes')}>
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <Chip label={note} onPress={() => onPick(note)} />
        </View>
      ))}
    </ChipLine>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: 220 } });
