import type { ReactNode } from 'react';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectAgenda } from '../../store/selectors';
import { Chip } from '../common/Chip';
import { Chips } from '../common/Chips';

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
    <Chips role="group" aria-label={t('tasks.recentNotes')}>
      {notes.map((note) => (
        <Chip key={note} label={note} onPress={() => onPick(note)} />
      ))}
    </Chips>
  );
}
