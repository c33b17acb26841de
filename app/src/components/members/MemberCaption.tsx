import type { Member } from '@tikir/core/contract/members';
import { roleName } from '@tikir/core/members/roleName';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Caption } from '../common/Caption';

export function MemberCaption({
  member: { displayName, username, role, active },
}: {
  member: Member;
}): ReactNode {
  const t = useT();
  const { workspace } = useWorkspace();
  const help = [roleName(t, workspace, role), username].filter(Boolean).join(' · ');
  return (
    <Caption
      picture={<Avatar name={displayName} />}
      title={displayName}
      help={help}
      badge={!active && <Badge label={t('members.deactivated')} />}
    />
  );
}
