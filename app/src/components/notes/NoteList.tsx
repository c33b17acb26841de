import { useIsFocused } from '@react-navigation/native';
import type { Note, NotesQuery } from '@tikir/core/contract/notes';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useState, type ReactNode } from 'react';
import { useReadMore } from '../../hooks/useReadMore';
import { useT } from '../../hooks/useStore';
import { useMarkNotesSeenMutation, useNotesInfiniteQuery } from '../../store/api/notes';
import { EmptyState } from '../common/EmptyState';
import { Waiting } from '../common/Waiting';
import { ListScreen, type ListFrameProps } from '../frames/ListScreen';
import { NoteCard } from './NoteCard';
import { ReplySheet } from './ReplySheet';

/** A screen that lists notes, newest first: one person's, or all that the reader may see. */
export function NoteList({
  memberId,
  header,
}: NotesQuery & Pick<ListFrameProps, 'header'>): ReactNode {
  const t = useT();
  const query = useNotesInfiniteQuery({ memberId });
  const readMore = useReadMore(query);
  const [markSeen] = useMarkNotesSeenMutation();
  const [answering, setAnswering] = useState<Note>();
  const notes = query.currentData?.pages.flatMap(({ items }) => items);

  const upToSequence =
    useIsFocused() && !memberId ? Math.max(0, ...(notes ?? []).map(({ sequence }) => sequence)) : 0;
  useEffect(() => {
    if (upToSequence > 0) void markSeen({ upToSequence });
  }, [markSeen, upToSequence]);

  return (
    <>
      <ListScreen
        items={notes ?? []}
        keyOf={({ sequence }) => String(sequence)}
        render={(note) => <NoteCard note={note} onReply={setAnswering} />}
        header={header}
        empty={
          notes ? (
            <EmptyState icon={MessageSquare} title={t('notes.none')} help={t('notes.noneHelp')} />
          ) : (
            <Waiting query={query} />
          )
        }
        onEndReached={readMore}
      />
      {answering && <ReplySheet note={answering} onClose={() => setAnswering(undefined)} />}
    </>
  );
}
