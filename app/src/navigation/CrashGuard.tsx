import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { useT } from '../hooks/useStore';

function WayBack(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const startAgain = (): void => {
    const [name] = navigation.getState()?.routeNames ?? [];
    navigation.reset({ routes: [{ name: name as 'Tabs' }] });
  };
  return (
    <View style={styles.centre}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('common.crashed')}
        help={t('common.crashedHelp')}
      >
        <Button label={t('common.backToHome')} onPress={startAgain} />
      </EmptyState>
    </View>
  );
}

/** Keeps a screen that throws from taking the app with it. */
export function CrashGuard({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={WayBack}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
