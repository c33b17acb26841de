import type { Workspace } from '@tikir/core/contract/workspaces';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Button } from '../common/Button';
import { DeleteWorkspaceSheet } from './DeleteWorkspaceSheet';

export function DeleteWorkspaceButton({ workspace }: { workspace: Workspace }): ReactNode {
  const t = useT();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label={t('branches.deleteWorkspace')}
        spokenLabel={`${t('branches.deleteWorkspace')}: ${workspace.name}`}
        icon={Trash}
        look="soft"
        tone="danger"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <DeleteWorkspaceSheet workspace={workspace} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
