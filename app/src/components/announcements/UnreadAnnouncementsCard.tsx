import { useNavigation } from '@react-navigation/native';
import { tidyLine } from '@tikir/core/text/tidy';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useUnreadAnnouncementsQuery } from '../../store/api/announcements';
import { LinkCard } from '../common/LinkCard';

/** One line for the newest unread announcement, however many there are. */
export function UnreadAnnouncementsCard(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { count = 0, newest: [first] = [] } = useUnreadAnnouncementsQuery().currentData ?? {};
  if (!first) return null;

  const body = tidyLine(first.body);
  return (
    <LinkCard
      icon={Megaphone}
      tone="warning"
      title={count > 1 ? `(${count}) ${body}` : body}
      spokenLabel={[
        t('announcements.new'),
        body,
        count > 1 && t('announcements.moreUnread', { count: count - 1 }),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        count > 1
          ? navigation.navigate('Announcements')
          : navigation.navigate('Announcement', { id: first.id })
      }
    />
  );
}
