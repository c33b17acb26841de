import type { AnnouncementDetails } from '@tikir/core/contract/announcements';
import { useEffect, type ReactNode } from 'react';
import { Byline } from '../../components/announcements/Byline';
import { ReadProgress } from '../../components/announcements/ReadProgress';
import { RecipientRow } from '../../components/announcements/RecipientRow';
import { WithdrawButton } from '../../components/announcements/WithdrawButton';
import { Card } from '../../components/common/Card';
import { Gone } from '../../components/common/Gone';
import { Column } from '../../components/common/Layout';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { Waiting } from '../../components/common/Waiting';
import { ListScreen } from '../../components/frames/ListScreen';
import { useWorkspace } from '../../contexts/workspace';
import { useLive } from '../../hooks/useLive';
import { useT } from '../../hooks/useStore';
import {
  useAnnouncementQuery,
  useMarkAnnouncementReadMutation,
  useUnreadAnnouncementsQuery,
} from '../../store/api/announcements';

export function AnnouncementScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const { member, isManager } = useWorkspace();
  const query = useAnnouncementQuery(id, useLive());
  const [markRead] = useMarkAnnouncementReadMutation();
  const { currentData, fulfilledTimeStamp: refreshedAt } = query;
  // One that Home shows can be read with no signal.
  const onHome = useUnreadAnnouncementsQuery().currentData?.newest.find((one) => one.id === id);
  const announcement: AnnouncementDetails | undefined = currentData ?? onHome;

  const needsMark = announcement?.readAt === null && announcement.createdBy !== member.id;
  useEffect(() => {
    if (needsMark) void markRead(id);
  }, [needsMark, refreshedAt, id, markRead]);

  if (query.error?.code === 'not_found') return <Gone />;
  if (!announcement) return <Waiting query={query} />;

  const { readers = [], nonReaders = [] } = announcement;
  const header = (
    <>
      <Card tone="warning">
        <Byline announcement={announcement} />
        <Text selectable>{announcement.body}</Text>
      </Card>
      <ReadProgress announcement={announcement} />
    </>
  );
  return (
    <ListScreen
      header={header}
      footer={isManager && <WithdrawButton id={id} />}
      items={[...readers, ...nonReaders]}
      keyOf={({ memberId }) => memberId}
      render={(person) => (
        <Column>
          {person === readers[0] && <Section title={t('announcements.readers')} />}
          {person === nonReaders[0] && <Section title={t('announcements.nonReaders')} />}
          <RecipientRow recipient={person} />
        </Column>
      )}
    />
  );
}
