import { expoGoAlerts } from '@tikir/dev/app/expoGoAlerts';
import { at, cafeWithTask, Person, serverUrl } from '@tikir/dev/testing/cafe';
import {
  fireEvent,
  notifications,
  openApp,
  screen,
  tap,
  tick,
  waitFor,
} from '@tikir/dev/testing/phone';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const AT_FIVE = { reminderTime: '17:00' };

const nextRingIs = (time) => waitFor(() => expect(notifications.scheduled()[0]?.at).toBe(at(time)));
const nothingIsScheduled = () => waitFor(() => expect(notifications.scheduled()).toEqual([]));

async function denizWithReminder(options = {}) {
  const cafe = await cafeWithTask(AT_FIVE);
  const phone = await openApp({ as: cafe.deniz, ...options });
  return { ...cafe, phone };
}

test('the phone schedules its next 60 reminders, in words that ask rather than accuse', async () => {
  await denizWithReminder();

  await waitFor(() => expect(notifications.scheduled()).toHaveLength(60));

  expect(notifications.scheduled()[0]).toMatchObject({
    at: at('2027-03-08 17:00'),
    title: 'Kadıköy Branch: has this been done?',
    body: 'Close the till',
  });
});

test('a tick cancels today’s alert, even with no signal', async () => {
  const { phone } = await denizWithReminder();
  phone.loseSignal();

  await tick('Close the till');

  await nextRingIs('2027-03-09 17:00');
});

test('undo brings the alert back', async () => {
  await denizWithReminder();
  await tick('Close the till');
  await nextRingIs('2027-03-09 17:00');

  await tap('Undo');

  await nextRingIs('2027-03-08 17:00');
});

test('an alert that the system is late with is not cancelled', async () => {
  const { phone, clock } = await denizWithReminder();
  await nextRingIs('2027-03-08 17:00');
  await clock.moveTo('2027-03-08 17:04');

  await phone.comeBack();

  await waitFor(() => expect(notifications.scheduled()).toHaveLength(61));
});

test('a phone that is a minute fast does not set again the alert that it has just rung', async () => {
  const { phone, clock } = await denizWithReminder({ clockErrorMin: 1 });
  await nextRingIs('2027-03-08 17:00');
  phone.close();
  await clock.moveTo('2027-03-08 16:59');

  notifications.ringNext().press('In 30 minutes');
  await phone.launch();

  await nextRingIs('2027-03-08 17:29');
});

test('a phone whose clock is an hour fast rings at the true time', async () => {
  await denizWithReminder({ clockErrorMin: 60 });

  await nextRingIs('2027-03-08 18:00');
});

test('a manager’s phone rings for the summary, and for their tasks in every workspace', async () => {
  const { owner } = await cafeWithTask();
  const sameOwner = await Person.newOwner(serverUrl(), { name: 'Moda' });
  await sameOwner.addTask([sameOwner], { frequency: 'weekly', weekday: 2, reminderTime: '09:00' });
  await openApp();

  await tap('Continue with Google');

  await waitFor(() =>
    expect(notifications.scheduled().slice(0, 2)).toMatchObject([
      { at: at('2027-03-08 18:00'), title: `${owner.workspace.name}: today's summary` },
      { at: at('2027-03-09 09:00'), title: 'Moda: has this been done?' },
    ]),
  );
});

test('the phone tells the server that it has the reminder', async () => {
  const { owner, deniz } = await denizWithReminder();

  await waitFor(async () =>
    expect(await owner.list('/reminders/reach')).toContainEqual(
      expect.objectContaining({ memberId: deniz.id, phone: true, notPickedUp: [] }),
    ),
  );
});

test('a phone that is registered for pushes schedules nothing itself', async () => {
  const { deniz } = await cafeWithTask(AT_FIVE, { withPush: true });
  await openApp({ as: deniz, pushToken: async () => 'phone-1' });

  await waitFor(async () => expect(await deniz.get('/me')).toMatchObject({ push: 'registered' }));

  await nothingIsScheduled();
});

test('turning alerts off cancels them', async () => {
  await denizWithReminder();
  await nextRingIs('2027-03-08 17:00');
  await tap('More');
  await tap('Reminders');

  fireEvent(await screen.findByLabelText('Alerts on my phone'), 'valueChange', false);

  await nothingIsScheduled();
});

test('signing out cancels every alert', async () => {
  await denizWithReminder();
  await nextRingIs('2027-03-08 17:00');
  await tap('More');

  await tap('Sign out');
  await tap('Yes, sign out');

  await nothingIsScheduled();
});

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

test('a test reminder rings on the phone and reaches the inbox', async () => {
  const { deniz } = await denizWithReminder();
  await tap('More');
  await tap('Reminders');

  await tap('Send me a test reminder');

  await screen.findByText('It rings in a few seconds.');
  expect(notifications.waiting.get('test').content.title).toBe('Kadıköy Branch: test reminder');
  expect(await deniz.inbox('test')).toHaveLength(1);
});

test('a switched-off Android channel counts as denied', async () => {
  notifications.channels.set('taskReminders', { importance: AndroidImportance.NONE });
  await denizWithReminder();

  await tap('More');

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});

test('on Android, and only there, Home leads to the switch for exact alarms', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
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
