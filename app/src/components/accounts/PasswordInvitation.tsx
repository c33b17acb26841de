import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { passwordPutOff } from '../../store/state/account';
import { Invitation } from '../common/Invitation';

export function PasswordInvitation(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const mayAsk = useAppSelector(
    ({ account }) => account.details?.passwordIsTemporary && !account.passwordPutOff,
  );
  if (!mayAsk) return null;
  return (
    <Invitation
      icon={KeyRound}
      title={t('accounts.ownPassword')}
      help={t('accounts.ownPasswordHelp')}
      acceptLabel={t('accounts.changePassword')}
      onAccept={() => navigation.navigate('ChangePassword')}
      onPutOff={() => dispatch(passwordPutOff())}
    />
  );
}
