import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../../hooks/useStore';
import { useUnreadQuery } from '../../services/api/inbox';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export function InboxButton(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useUnreadQuery().currentData?.count ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('reminders.inboxUnread', { count }) : t('reminders.inbox')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && (
        <View style={styles.dot}>
          <Text variant="badge" allowFontScaling={false} style={styles.count}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = themedStyles((theme) => ({
  dot: {
    position: 'absolute',
    top: 3,
    right: 3,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: theme.tones.danger.ink,
  },
  count: { color: theme.onInk },
}));
