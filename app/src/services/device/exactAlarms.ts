import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_12 = 31;

/** Without this switch an alarm may ring late. The app can't read it, so it can only lead there. */
export function hasExactAlarmSwitch(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12;
}

export async function openExactAlarmSwitch(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}
