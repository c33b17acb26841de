import { launch } from './src/launch';
import { builtIn } from './src/services/device/builtIn';
import { providerFlows } from './src/services/device/providerFlows';
import { serverUrl } from './src/services/device/serverUrl';
import { devicePushToken } from './src/services/device/systemAlerts';

launch({
  ...builtIn,
  serverUrl,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  providers: providerFlows,
  pushToken: devicePushToken,
});
