import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import type { Device } from './device';
import { secrets } from './secrets';

/** The parts of a device that need no settings. */
export const builtIn: Omit<Device, 'serverUrl' | 'providers' | 'pushToken'> = {
  language: getLocales()[0].languageCode === 'tr' ? 'tr' : 'en',
  now: () => new Date().toISOString(),
  storage: AsyncStorage,
  secrets,
};
