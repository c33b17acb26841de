import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { runInBackground } from './services/device/backgroundTask';
import type { Device } from './services/device/device';
import { catchUp } from './store/catchUp';
import { createStore } from './store/createStore';

/** Starts Tıkır on a device. The screens and the background task share one store. */
export function launch(device: Device): void {
  const store = createStore(device);
  void preventAutoHideAsync();
  runInBackground(() => store.dispatch(catchUp()));
  registerRootComponent(() => <App store={store} device={device} />);
}
