import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { MenuRow } from '../common/MenuRow';

export function DeliveryLogRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const help = t(useWorkspace().isManager ? 'deliveryLog.help' : 'deliveryLog.ownHelp');
  return (
    <MenuRow
      icon={ScrollText}
      title={t('deliveryLog.title')}
      help={help}
      onPress={() => navigation.navigate('DeliveryLog')}
    />
  );
}
