import type { Member } from '@tikir/core/contract/members';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useChangeMemberMutation } from '../../services/api/members';
import { showFailure } from '../../services/notices';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Deactivates a person, after asking, or reactivates them. */
export function ActivityButton({ member }: { member: Member }): ReactNode {
  const t = useT();
  const [changeMember, { isLoading }] = useChangeMemberMutation();
  const [isAsking, setIsAsking] = useState(false);
  const setActive = (active: boolean): Promise<Member> =>
    changeMember({ id: member.id, active }).unwrap();

  if (!member.active) {
    return (
      <Button
        label={t('team.reactivate')}
        icon={UserCheck}
        look="soft"
        busy={isLoading}
        onPress={() => setActive(true).catch(showFailure)}
      />
    );
  }
  return (
    <>
      <Button
        label={t('team.deactivate')}
        icon={UserX}
        look="soft"
        tone="danger"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('team.deactivateTitle', { name: member.displayName })}
          help={t('team.deactivateHelp')}
          confirmLabel={t('team.deactivateYes')}
          onConfirm={() => setActive(false)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
