import { useNavigation } from '@react-navigation/native';
import type { Announcement } from '@tikir/core/contract/announcements';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Byline } from './Byline';
import { Excerpt } from './Excerpt';

function ReadCount(counts: { readCount: number; audienceCount: number }): ReactNode {
  const t = useT();
  const tone = counts.readCount === counts.audienceCount ? 'success' : 'neutral';
  return (
    <Row gap={6}>
      <Icon of={CheckCheck} tone={tone} size={18} />
      <Text variant="label" tone={tone}>
        {t('announcements.readCount', counts)}
      </Text>
    </Row>
  );
}

export function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { id, body, unread, readCount = 0, audienceCount = 0 } = announcement;
  return (
    <Card
      tone={unread ? 'warning' : 'neutral'}
      onPress={() => navigation.navigate('Announcement', { id })}
    >
      <Byline announcement={announcement} />
      <Excerpt text={body} lines={3} />
      {(unread || audienceCount > 0) && (
        <Row wrap>
          {unread && <Badge tone="warning" label={t('announcements.unread')} />}
          {audienceCount > 0 && <ReadCount readCount={readCount} audienceCount={audienceCount} />}
        </Row>
      )}
    </Card>
  );
}
