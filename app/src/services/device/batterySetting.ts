import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

/** Android may ring no alarm of an app whose battery use is restricted. */
export function hasBatterySetting(): boolean {
  return Platform.OS === 'android';
}

/** Opens the app's page in the system's settings, which holds its battery setting. */
export async function openBatterySetting(): Promise<void> {
  await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
    data: `package:${applicationId}`,
  });
}
