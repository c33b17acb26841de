import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { signOut } from '../../store/accounts/signOut';
import { selectWaiting } from '../../store/state/selectors';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { MenuRow } from '../common/MenuRow';

export function SignOutRow(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectWaiting).length;
  const [isAsking, setIsAsking] = useState(false);
  const help = count > 0 ? t('accounts.signOutUnsent', { count }) : t('accounts.signOutHelp');
  return (
    <>
      <MenuRow
        icon={LogOut}
        tone="danger"
        title={t('accounts.signOut')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('accounts.signOutTitle')}
          help={help}
          confirmLabel={t('accounts.signOutYes')}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
