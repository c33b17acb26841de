import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AnnouncementCard } from '../../components/announcements/AnnouncementCard';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Waiting } from '../../components/common/Waiting';
import { ListScreen } from '../../components/frames/ListScreen';
import { useWorkspace } from '../../contexts/workspace';
import { useLive } from '../../hooks/useLive';
import { useReadMore } from '../../hooks/useReadMore';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useAnnouncementsInfiniteQuery } from '../../store/api/announcements';

export function AnnouncementsScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { isManager } = useWorkspace();
  const query = useAnnouncementsInfiniteQuery(undefined, useLive());
  const readMore = useReadMore(query);
  useRefetchOnReturn(query.refetch);
  const announcements = query.currentData?.pages.flatMap(({ items }) => items) ?? [];

  const write = {
    label: t('announcements.new'),
    onPress: () => navigation.navigate('NewAnnouncement'),
  };
  const noneYet = (
    <EmptyState
      icon={Megaphone}
      tone="warning"
      title={t('announcements.empty')}
      help={t(isManager ? 'announcements.emptyManagerHelp' : 'announcements.emptyEmployeeHelp')}
    >
      {isManager && <Button icon={Plus} {...write} />}
    </EmptyState>
  );
  return (
    <ListScreen
      items={announcements}
      keyOf={({ id }) => id}
      render={(announcement) => <AnnouncementCard announcement={announcement} />}
      empty={query.currentData ? noneYet : <Waiting query={query} />}
      onEndReached={readMore}
      add={isManager && announcements.length > 0 ? write : undefined}
    />
  );
}
