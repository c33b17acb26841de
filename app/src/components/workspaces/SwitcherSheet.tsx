import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectMayCreateWorkspace } from '../../store/state/account';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { WorkspaceCards } from './WorkspaceCards';

export function SwitcherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const mayCreate = useAppSelector(selectMayCreateWorkspace);
  const create = (): void => {
    onClose();
    navigation.navigate('NewWorkspace');
  };
  const footer = mayCreate && (
    <Button label={t('accounts.newWorkspace')} icon={Plus} look="soft" onPress={create} />
  );
  return (
    <Sheet title={t('accounts.workspaces')} onClose={onClose} footer={footer}>
      <WorkspaceCards onChosen={onClose} />
    </Sheet>
  );
}
