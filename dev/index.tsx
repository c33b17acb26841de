import { launch } from '@tikir/app/src/launch';
import { builtIn } from '@tikir/app/src/services/device/builtIn';
import { isRunningInExpoGo } from 'expo';
import { expoGoAlerts } from './app/expoGoAlerts';
import { fakeProviders } from './app/fakeProviders';
import { pollMs } from './app/pollMs';
import { serverUrl } from './app/serverUrl';

launch({
  ...builtIn,
  serverUrl,
  privacyPolicyUrl: 'https://tikir.example/privacy',
  pollMs,
  providers: fakeProviders,
  alerts: isRunningInExpoGo() ? expoGoAlerts() : builtIn.alerts,
  // With no push token, a real phone rings by itself whether or not the dev server records pushes.
  pushToken: () => Promise.resolve(null),
});
