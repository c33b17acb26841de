import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Loadable } from '../../hooks/loadable';
import { useT } from '../../hooks/useStore';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Gone } from './Gone';

/** Stands in for data that hasn't come: a spinner, or what went wrong and a way to try again. */
export function Waiting({ query: { error, refetch } }: { query: Loadable<unknown> }): ReactNode {
  const t = useT();
  const { ink } = useTheme().tones.primary;
  if (!error)
    return (
      <ActivityIndicator
        size="large"
        color={ink}
        aria-label={t('common.loading')}
        style={styles.spinner}
      />
    );
  // A screen asks with bad input only when its address was mistyped.
  if (error.code === 'not_found' || error.code === 'bad_input') return <Gone />;

  const isOffline = error.code === 'no_connection';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone="neutral"
      title={t(isOffline ? 'common.noConnection' : 'common.couldNotLoad')}
      help={error.message}
    >
      <Button label={t('common.tryAgain')} look="soft" onPress={refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { marginVertical: 48 } });
