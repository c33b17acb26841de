import type { Member } from '@tikir/core/contract/members';
import type { ReactNode } from 'react';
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
  const help = [t(`team.${role}`), username].filter(Boolean).join(' · ');
  return (
    <Caption picture={<Avatar name={displayName} />} title={displayName} help={help}>
      {!active && <Badge label={t('team.deactivated')} />}
    </Caption>
  );
}
