import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { forgetSignIn } from '../../store/accounts/signIn';
import { restore } from '../../store/copies/copies';
import { Button } from '../common/Button';
import { CannotStart } from '../common/CannotStart';

export function KeystoreFailure(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();

  // The system may have started the app behind the lock screen.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void dispatch(restore()));
    return () => subscription.remove();
  }, [dispatch]);

  const startOver = async (): Promise<void> => {
    await dispatch(forgetSignIn());
    await dispatch(restore());
  };
  return (
    <CannotStart
      icon={KeyRound}
      title={t('device.keystoreFailed')}
      help={t('device.keystoreFailedHelp')}
    >
      <Button label={t('common.tryAgain')} onPress={() => void dispatch(restore())} />
      <Button
        look="plain"
        label={t('device.signInAgain')}
        onPress={() => startOver().catch(showFailure)}
      />
    </CannotStart>
  );
}
