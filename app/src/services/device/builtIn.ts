import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Device } from './device';
import { secrets } from './secrets';
import { sharePdf } from './sharePdf';
import { storage } from './storage';
import { systemAlerts } from './systemAlerts';

/** The parts of a device that need no settings. */
export const builtIn: Omit<Device, 'serverUrl' | 'providers' | 'pushToken'> = {
  language: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en',
  now: () => new Date().toISOString(),
  // Often enough that a colleague's tick shows within 10 seconds, the call included.
  pollMs: 7000,
  storage,
  isStorageShared: Platform.OS === 'web',
  secrets,
  alerts: systemAlerts,
  sharePdf,
};
