import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import { useState, type ReactNode } from 'react';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useT } from '../../hooks/useStore';
import { useWithdrawAnnouncementMutation } from '../../store/api/announcements';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function WithdrawButton({ id }: { id: string }): ReactNode {
  const t = useT();
  const close = useCloseSaved('announcements.withdrawn');
  const [withdraw] = useWithdrawAnnouncementMutation();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        label={t('announcements.withdraw')}
        icon={MegaphoneOff}
        look="soft"
        tone="danger"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('announcements.withdrawTitle')}
          help={t('announcements.withdrawHelp')}
          confirmLabel={t('announcements.withdrawYes')}
          onConfirm={() => withdraw(id).unwrap().then(close)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
