import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { signInPath, type SignInParams } from '../../links/signInLink';
import { Button } from '../common/Button';

export function OpenInAppButton({ params }: { params: SignInParams }): ReactNode {
  const t = useT();
  return (
    <Button
      label={t('accounts.openInApp')}
      icon={Smartphone}
      look="soft"
      onPress={() => window.location.assign(`tikir://${signInPath(params)}`)}
    />
  );
}
