import type { Member } from '@tikir/core/contract/members';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { useChangeMemberMutation } from '../../store/api/members';
import { Button } from '../common/Button';
import { DeactivateDialog } from './DeactivateDialog';

/** Deactivates a person, after asking, or reactivates them. */
export function ActivityButton({ member }: { member: Member }): ReactNode {
  const t = useT();
  const [changeMember, { isLoading }] = useChangeMemberMutation();
  const [isAsking, setIsAsking] = useState(false);
  const reactivate = (): unknown =>
    changeMember({ id: member.id, active: true }).unwrap().catch(showFailure);

  return (
    <>
      {member.active ? (
        <Button
          label={t('members.deactivate')}
          icon={UserX}
          look="soft"
          tone="danger"
          onPress={() => setIsAsking(true)}
        />
      ) : (
        <Button
          label={t('members.reactivate')}
          icon={UserCheck}
          look="soft"
          busy={isLoading}
          onPress={reactivate}
        />
      )}
      {isAsking && <DeactivateDialog member={member} onClose={() => setIsAsking(false)} />}
    </>
  );
}
