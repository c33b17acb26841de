import { useState, type ReactNode } from 'react';
import { Chips } from '../../components/common/Chips';
import { MemberChip } from '../../components/members/MemberChip';
import { NoteList } from '../../components/notes/NoteList';
import { useWorkspace } from '../../contexts/workspace';

export function NotesScreen(): ReactNode {
  const [memberId, setMemberId] = useState<string | null>(null);
  const header = useWorkspace().isManager && (
    <Chips>
      <MemberChip value={memberId} onChange={setMemberId} />
    </Chips>
  );
  return <NoteList memberId={memberId ?? undefined} header={header} />;
}
