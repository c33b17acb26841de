import type { SystemAlerts } from '@tikir/app/src/services/device/alertTypes';
import { alertsOn } from '@tikir/app/src/services/device/systemAlerts';

/** Every channel call throws in Android's Expo Go. With no channel named, the library uses its own. */
export function expoGoAlerts(): SystemAlerts {
  return alertsOn({ create: () => Promise.resolve(), isSwitchedOff: () => Promise.resolve(false) });
}
