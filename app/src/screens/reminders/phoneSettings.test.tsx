import { expoGoAlerts } from '@tikir/dev/app/expoGoAlerts';
import { fireEvent, notifications, screen, tap } from '@tikir/dev/testing/phone';
import { denizWithReminder, nextRingIs } from '@tikir/dev/testing/phone/reminders';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// Android 14, from which exact alarms are off by default.
jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

test('permission is asked only after a sentence of why', async () => {
  notifications.permission = 'undetermined';
  await denizWithReminder();
  await screen.findByText(/^Tıkır rings only when/);

  await tap('Turn on');

  await nextRingIs('2027-03-08 17:00');
});

test('with permission denied, More says where reminders arrive and leads to the phone’s settings', async () => {
  notifications.permission = 'denied';
  await denizWithReminder();
  await tap('More');

  await tap("Open the phone's settings");

  expect(screen.getByText(/reminders arrive only in the app or on Telegram/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a switched-off Android channel counts as denied', async () => {
  notifications.channels.set('taskReminders', { importance: AndroidImportance.NONE });
  await denizWithReminder();

  await tap('More');

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});

test('on Android, and only there, Home leads to the switch for exact alarms', async () => {
  await denizWithReminder();
  await screen.findByText('Not now');

  for (const button of screen.queryAllByText('Open the switch')) fireEvent.press(button);

  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('on Android, and only there, Reminders leads to the battery setting', async () => {
  await denizWithReminder();
  await tap('More');
  await tap('Reminders');
  await screen.findByText('Send me a test reminder');

  for (const row of screen.queryAllByText('Battery setting')) fireEvent.press(row);

  const opened = startActivityAsync.mock.calls.map(([page]) => page);
  expect(opened).toEqual(
    Platform.OS === 'android' ? [ActivityAction.APPLICATION_DETAILS_SETTINGS] : [],
  );
});

test('a reminder vibrates, even on a phone that has the first release’s still channel', async () => {
  notifications.channels.set('reminders', { importance: AndroidImportance.HIGH });

  await denizWithReminder();

  await nextRingIs('2027-03-08 17:00');
  const [{ trigger }] = notifications.waiting.values();
  expect([...notifications.channels]).toMatchObject([[trigger.channelId, { enableVibrate: true }]]);
});

test('a reminder breaks through iOS’s Focus', async () => {
  await denizWithReminder();

  await nextRingIs('2027-03-08 17:00');
  expect(notifications.scheduled()[0].interruptionLevel).toBe('timeSensitive');
});

test('reminders are set in Expo Go, where every channel call throws', async () => {
  notifications.failing = /Channel/;

  await denizWithReminder({ alerts: expoGoAlerts() });

  await nextRingIs('2027-03-08 17:00');
});

test('a phone whose system refuses reminders says so', async () => {
  notifications.failing = /^scheduleNotification/;

  await denizWithReminder();

  expect(await screen.findByText(/^Reminders couldn't be set/)).toBeOnTheScreen();
});

test('reminders that the system refused are set when the app is next opened', async () => {
  notifications.failing = /^scheduleNotification/;
  const { phone } = await denizWithReminder();
  await screen.findByText(/^Reminders couldn't be set/);
  notifications.failing = null;

  await phone.comeBack();

  await nextRingIs('2027-03-08 17:00');
});
