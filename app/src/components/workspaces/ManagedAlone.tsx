import type { Workspace } from '@tikir/core/contract/workspaces';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { DeleteWorkspaceButton } from './DeleteWorkspaceButton';

/** The workspaces that deleting an account would leave with no manager. */
export function ManagedAlone({ workspaces }: { workspaces: Workspace[] }): ReactNode {
  const t = useT();
  if (workspaces.length === 0) return null;
  return (
    <Column>
      <Text>{t('branches.handOverFirst', { count: workspaces.length })}</Text>
      {workspaces.map((workspace) => (
        <Card key={workspace.id}>
          <Caption
            picture={<Avatar of="workspace" name={workspace.name} />}
            title={workspace.name}
          />
          <DeleteWorkspaceButton workspace={workspace} />
        </Card>
      ))}
    </Column>
  );
}
