import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { MenuRow } from '../common/MenuRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountRow(): ReactNode {
  const t = useT();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <MenuRow
        icon={UserRoundX}
        tone="danger"
        title={t('branches.deleteAccount')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DeleteAccountSheet onClose={() => setIsAsking(false)} />}
    </>
  );
}
