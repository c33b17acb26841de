import type { Provider } from '@tikir/core/contract/accounts';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDevice } from '../../contexts/device';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { signInAsOwner } from '../../store/accounts/signIn';
import { useSignInOptionsQuery } from '../../store/api/accounts';
import { useTheme } from '../../theme/useTheme';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { ProviderButton } from './ProviderButton';

/** A button for each provider that both the server and this build have been set up for. */
export function OwnerSignIn(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const flows = useDevice().providers;
  const { data, error, refetch } = useSignInOptionsQuery();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  // Whoever set the provider up can look the code up. Most are a wrong client id or signing key.
  const explain = ({ code, message }: Error & { code?: string }): void =>
    setFailure(
      `${t('accounts.providerFailed')} ${t('device.errorCode', { code: code ?? message })}`,
    );

  const signIn = async (provider: Provider): Promise<void> => {
    setIsBusy(true);
    setFailure(undefined);
    const proof = await flows[provider]?.().catch(explain);
    if (proof)
      await dispatch(signInAsOwner(provider, proof)).catch(({ message }: Error) =>
        setFailure(message),
      );
    setIsBusy(false);
  };

  if (error && !data) {
    return (
      <Banner tone="neutral" icon={WifiOff} text={error.message}>
        <Button label={t('common.tryAgain')} look="soft" onPress={refetch} />
      </Banner>
    );
  }
  const offered = data?.providers.filter((provider) => flows[provider]) ?? [];
  if (offered.length === 0) return null;
  return (
    <Column>
      <Text variant="quiet" centred>
        {t('accounts.forOwners')}
      </Text>
      <Banner text={failure} />
      {offered.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          disabled={isBusy}
          onPress={() => signIn(provider)}
        />
      ))}
      {isBusy && <ActivityIndicator color={theme.quiet} aria-label={t('common.loading')} />}
    </Column>
  );
}
