import ServerOff from 'lucide-react-native/icons/server-off';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { KeystoreFailure } from './components/accounts/KeystoreFailure';
import { CannotStart } from './components/common/CannotStart';
import { Notices } from './components/common/Notices';
import { DeviceContext, useDevice } from './contexts/device';
import { ThemeProvider } from './contexts/ThemeProvider';
import { useKeepAlertsPlanned } from './hooks/useKeepAlertsPlanned';
import { useKeepFresh } from './hooks/useKeepFresh';
import { usePageLanguage } from './hooks/usePageLanguage';
import { useAppDispatch, useAppSelector, useT } from './hooks/useStore';
import { Navigation } from './navigation/Navigation';
import type { Device } from './services/device/device';
import { restore } from './store/copies/copies';
import type { AppStore } from './store/createStore';
import { COLUMN_WIDTH } from './theme/themes';
import { themedStyles } from './theme/useTheme';

/** The work that goes on behind every screen. It is a component so that it renders nothing else. */
function Upkeep(): ReactNode {
  useKeepFresh();
  useKeepAlertsPlanned();
  usePageLanguage();
  return null;
}

function Screens(): ReactNode {
  const t = useT();
  const { serverUrl } = useDevice();
  const restored = useAppSelector(({ session }) => session.restored);
  const keystoreFailed = useAppSelector(({ session }) => session.keystoreFailed);

  if (!restored) return keystoreFailed && <KeystoreFailure />;
  if (!/^https?:\/\//i.test(serverUrl)) {
    return (
      <CannotStart icon={ServerOff} title={t('device.noServer')} help={t('device.noServerHelp')} />
    );
  }
  return <Navigation />;
}

function Shell(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const restored = useAppSelector(({ session }) => session.restored);
  const userId = useAppSelector(({ session }) => session.signIn?.userId);
  useEffect(() => void dispatch(restore()), [dispatch]);

  return (
    <View style={styles.window}>
      <View style={styles.column}>
        <Screens />
      </View>
      {restored && <Upkeep />}
      {/* The key takes one person's last notice away before the next signs in. */}
      <Notices key={userId} />
    </View>
  );
}

export function App({ store, device }: { store: AppStore; device: Device }): ReactNode {
  return (
    <Provider store={store}>
      <DeviceContext value={device}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <Shell />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DeviceContext>
    </Provider>
  );
}

const useStyles = themedStyles((theme) => ({
  window: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: theme.background },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    boxShadow: `0 0 0 1px ${theme.border}`,
  },
}));
