import type { Member } from '@tikir/core/contract/members';
import type { ReactNode } from 'react';
import { useMembersQuery } from '../../store/api/members';
import { Gone } from '../common/Gone';
import { Loaded } from '../common/Loaded';

export function WithMember({
  id,
  children,
}: {
  id: string;
  children: (member: Member) => ReactNode;
}): ReactNode {
  return (
    <Loaded query={useMembersQuery()}>
      {({ items }) => {
        const member = items.find((one) => one.id === id);
        return member ? children(member) : <Gone />;
      }}
    </Loaded>
  );
}
