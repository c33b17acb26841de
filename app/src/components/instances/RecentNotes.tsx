import type { AssignedTask } from '@tikir/core/contract/agenda';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Binding } from '../../hooks/useSchemaForm';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { selectAgenda } from '../../store/state/selectors';
import { Chip } from '../common/Chip';
import { ChipLine } from '../common/Chips';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

function useAssignedTask(taskDefId: string): AssignedTask | undefined {
  return useAppSelector(selectAgenda)?.tasks.find(({ id }) => id === taskDefId);
}

/** The person's own last notes on a task. One tap adds one to whatever has been typed. */
export function RecentNotes({
  taskDefId,
  value,
  onChange,
}: { taskDefId: string } & Binding<string>): ReactNode {
  const t = useT();
  const notes = useAssignedTask(taskDefId)?.recentNotes;
  if (!notes?.length) return null;

  const add = (note: string): void =>
    onChange(value.includes(note) ? value : `${value.trim()}\n${note}`.trim());
  return (
    <ChipLine role="group" aria-label={t('instances.recentNotes')}>
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <Chip label={note} onPress={() => add(note)} />
        </View>
      ))}
    </ChipLine>
  );
}

/** The last note that anyone left on a shared task. */
export function LastNote({ taskDefId }: { taskDefId: string }): ReactNode {
  const t = useT();
  const when = useWhen();
  const last = useAssignedTask(taskDefId)?.lastNote;
  if (!last) return null;
  return (
    <Column gap={2}>
      <Text variant="quiet">
        {t('notes.lastNote', { name: last.memberName, when: when(last.at) })}
      </Text>
      <Text numberOfLines={3}>“{last.note}”</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: 220 } });
