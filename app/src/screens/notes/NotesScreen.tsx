import { useState, type ReactNode } from 'react';
import { Chips } from '../../components/common/Chips';
import { NoteList } from '../../components/notes/NoteList';
import { PersonChip } from '../../components/team/PersonChip';
import { useWorkspace } from '../../contexts/workspace';

export function NotesScreen(): ReactNode {
  const [memberId, setMemberId] = useState<string | null>(null);
  const header = useWorkspace().isManager && (
    <Chips>
      <PersonChip value={memberId} onChange={setMemberId} />
    </Chips>
  );
  return <NoteList memberId={memberId ?? undefined} header={header} />;
}
