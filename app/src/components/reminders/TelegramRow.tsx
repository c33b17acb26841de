import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useLive } from '../../hooks/useLive';
import { useT } from '../../hooks/useStore';
import { useTelegramStatusQuery } from '../../store/api/telegram';
import { MenuRow } from '../common/MenuRow';

export function TelegramRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const status = useTelegramStatusQuery(undefined, useLive()).currentData;
  return (
    <MenuRow
      icon={Send}
      title={t('telegram.telegram')}
      help={status && t(`telegram.${status.state}`)}
      onPress={() => navigation.navigate('Telegram')}
    />
  );
}
