import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@tikir/app/src/App';
import { sharePdf } from '@tikir/app/src/services/device/sharePdf';
import { systemAlerts } from '@tikir/app/src/services/device/systemAlerts';
import { AppState } from 'react-native';
import { createTestDevice, type DeviceOptions } from '../device';

/** The whole app on a new phone. Given `as`, it opens signed in, with that person's lists stored. */
export async function openApp(options: DeviceOptions = {}) {
  const phone = await createTestDevice({ alerts: systemAlerts, sharePdf, ...options });
  const appStateListeners = new Set<(state: string) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const becomes = (state: string) =>
    act(async () => appStateListeners.forEach((listener) => listener(state)));

  const launch = async () => {
    const { device, store } = phone.boot();
    render(<App store={store} device={device} />);
    await waitFor(() => {
      const { restored, keystoreFailed } = store.getState().session;
      expect(restored || keystoreFailed).toBe(true);
    });
  };
  const close = () => {
    phone.kill();
    screen.unmount();
  };

  await launch();
  if (options.as)
    await waitFor(() =>
      expect(phone.storage.items.get('tikir.copy.agendas')).toContain(options.as.id),
    );

  return {
    ...phone,
    launch,
    close,
    restart: () => {
      close();
      return launch();
    },
    /** Goes to the background and comes back, which refreshes everything. */
    comeBack: async () => {
      await becomes('background');
      await becomes('active');
    },
    loseSignal: () => phone.network.set('down'),
    regainSignal: async () => {
      await phone.network.mend();
      await act(async () =>
        jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected: true }),
      );
    },
  };
}
