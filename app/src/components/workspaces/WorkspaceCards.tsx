import { roleName } from '@tikir/core/text/roleName';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { hideNotice } from '../../services/notices';
import { workspaceChosen } from '../../store/account';
import { selectMemberships, selectWorkspaceId } from '../../store/selectors';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/** The person's workspaces. One tap opens one. */
export function WorkspaceCards({ onChosen }: { onChosen?: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const openId = useAppSelector(selectWorkspaceId);
  const choose = (id: string): void => {
    onChosen?.();
    // A notice may name a task of the workspace that is being left.
    hideNotice();
    dispatch(workspaceChosen(id));
  };
  return useAppSelector(selectMemberships).map(({ workspace, member }) => {
    const { id, name } = workspace;
    return (
      <Card key={id} tone={id === openId ? 'primary' : 'neutral'} onPress={() => choose(id)}>
        <Caption
          picture={<Avatar of="workspace" name={name} />}
          title={name}
          help={roleName(t, workspace, member.role)}
        >
          {id === openId ? <Icon of={Check} tone="primary" /> : <Icon of={ChevronRight} />}
        </Caption>
      </Card>
    );
  });
}
