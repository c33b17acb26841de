import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLive } from '../../hooks/useLive';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useUnreadAnnouncementsQuery } from '../../services/api/announcements';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Excerpt } from './Excerpt';

export function UnreadAnnouncements(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { currentData: unread, refetch } = useUnreadAnnouncementsQuery(undefined, useLive());
  useRefetchOnReturn(refetch);
  if (!unread?.count) return null;

  const notShown = unread.count - unread.newest.length;
  return (
    <Column gap={8}>
      {unread.newest.map(({ id, body }) => (
        <Card
          key={id}
          tone="warning"
          onPress={() => navigation.navigate('Announcement', { id })}
          style={styles.card}
        >
          <Row>
            <Icon of={Megaphone} tone="warning" />
            <Column gap={2} fill>
              <Text variant="label" tone="warning">
                {t('announcements.new')}
              </Text>
              <Excerpt text={body} lines={unread.count === 1 ? 2 : 1} />
            </Column>
            <Icon of={ChevronRight} />
          </Row>
        </Card>
      ))}
      {notShown > 0 && (
        <Button
          label={t('announcements.moreUnread', { count: notShown })}
          look="plain"
          onPress={() => navigation.navigate('Announcements')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
