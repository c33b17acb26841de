import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Waiting } from '../../components/common/Waiting';
import { ListScreen } from '../../components/frames/ListScreen';
import { useNoteSheet } from '../../components/instances/useNoteSheet';
import { MessageCard } from '../../components/reminders/MessageCard';
import { useLinesOf } from '../../hooks/useLinesOf';
import { useReadMore } from '../../hooks/useReadMore';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { useInboxInfiniteQuery, useMarkReadMutation } from '../../store/api/inbox';
import { readNow } from '../../store/state/clock';

export function InboxScreen(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const linesOf = useLinesOf();
  const { openSheet, sheet } = useNoteSheet();
  const query = useInboxInfiniteQuery();
  const readMore = useReadMore(query);
  const [markRead] = useMarkReadMutation();
  const [openedAt] = useState(() => dispatch(readNow()));
  const pages = query.currentData?.pages;

  useEffect(() => {
    for (const { items } of pages ?? []) {
      const messageIds = items.filter(({ readAt }) => !readAt).map(({ id }) => id);
      if (messageIds.length > 0) void markRead({ messageIds });
    }
  }, [pages, markRead]);

  return (
    <>
      <ListScreen
        items={pages?.flatMap(({ items }) => items) ?? []}
        keyOf={({ id }) => id}
        // What was unread keeps its mark for as long as this visit lasts.
        render={(message) => (
          <MessageCard
            message={message}
            isNew={!message.readAt || message.readAt >= openedAt}
            lines={linesOf(message.instances)}
            onOpenTask={openSheet}
          />
        )}
        empty={
          pages ? (
            <EmptyState
              icon={Inbox}
              title={t('reminders.inboxEmpty')}
              help={t('reminders.inboxEmptyHelp')}
            />
          ) : (
            <Waiting query={query} />
          )
        }
        onEndReached={readMore}
      />
      {sheet}
    </>
  );
}
