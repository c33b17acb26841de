import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../../hooks/useStore';
import { Icon } from '../common/Icon';

/** Marks something that is stored on the phone and hasn't reached the server yet. */
export function PendingMark(): ReactNode {
  const t = useT();
  return (
    <View accessible role="img" aria-label={t('queue.pending')}>
      <Icon of={CloudUpload} tone="warning" size={18} />
    </View>
  );
}
