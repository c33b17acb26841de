import type { Provider } from '@tikir/core/contract/accounts';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon as BrandIcon } from 'react-native-paper';
import { useDevice } from '../../contexts/device';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { useSignInOptionsQuery } from '../../services/api/accounts';
import { signInAsOwner } from '../../store/signIn';
import { useTheme } from '../../theme/useTheme';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useBoxStyles } from '../fields/Field';

/** A button for each provider that both the server and this build have been set up for. */
export function OwnerSignIn(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const { box } = useBoxStyles();
  const flows = useDevice().providers;
  const { data, error, refetch } = useSignInOptionsQuery();
  const [busyWith, setBusyWith] = useState<Provider | null>(null);
  const [failure, setFailure] = useState<string>();

  const signIn = async (provider: Provider): Promise<void> => {
    setBusyWith(provider);
    setFailure(undefined);
    const proof = await flows[provider]?.().catch(() => setFailure(t('accounts.providerFailed')));
    if (proof)
      await dispatch(signInAsOwner(provider, proof)).catch(({ message }: Error) =>
        setFailure(message),
      );
    setBusyWith(null);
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
        <Touchable
          key={provider}
          aria-label={t(`accounts.${provider}`)}
          disabled={busyWith !== null}
          onPress={() => signIn(provider)}
          style={[box, styles.button]}
        >
          <Column aria-hidden>
            {busyWith === provider ? (
              <ActivityIndicator color={theme.text} />
            ) : (
              <BrandIcon source={provider} size={22} color={theme.text} />
            )}
          </Column>
          <Text variant="row">{t(`accounts.${provider}`)}</Text>
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
