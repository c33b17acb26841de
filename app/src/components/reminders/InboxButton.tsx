import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { useT } from '../../hooks/useStore';
import { useUnreadQuery } from '../../store/api/inbox';
import { IconButton } from '../common/IconButton';

export function InboxButton(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const count = useUnreadQuery().currentData?.count ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count > 0 ? t('reminders.inboxUnread', { count }) : t('reminders.inbox')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <Badge aria-hidden allowFontScaling={false} style={styles.count}>
          {count > 99 ? '99+' : count}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 3,
    right: 3,
    fontSize: 12,
    lineHeight: 20,
    fontWeight: '600',
    pointerEvents: 'none',
  },
});
