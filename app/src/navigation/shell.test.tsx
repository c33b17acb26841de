import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { at, cafeWithTask } from '@tikir/dev/testing/cafe';
import {
  act,
  fireEvent,
  notifications,
  openApp,
  row,
  screen,
  tap,
  tick,
  untilGone,
  waitFor,
} from '@tikir/dev/testing/phone';
import { defineTask } from 'expo-task-manager';
import { BackHandler, Linking, Modal, Platform, RefreshControl } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as history from '../components/instances/TaskHistory';
import { launch } from '../launch';
import { HeaderBar } from './HeaderBar';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: jest.fn(),
}));

/** The regular check never gets through, so only the deed under test can bring news. */
async function denizWithoutPolling(task = {}) {
  const cafe = await cafeWithTask(task);
  const phone = await openApp({ as: cafe.deniz });
  phone.network.set((path) => (path.startsWith('/tasks/today') ? 'holdsReply' : 'fine'));
  await row('Close the till');
  return { ...cafe, phone };
}

test('coming back from the background refreshes the list', async () => {
  const { ece, phone } = await denizWithoutPolling();
  await ece.tick();

  await phone.comeBack();

  expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
});

test('pulling the list down refreshes it', async () => {
  const { ece } = await denizWithoutPolling();
  await ece.tick();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await row('Close the till', { checked: true })).toBeOnTheScreen();
});

async function runBackgroundTask(phone) {
  launch(phone.boot().device);
  const [, task] = defineTask.mock.lastCall;
  await task();
}

test('with the app closed, the background task picks up a new reminder', async () => {
  const { owner, task, phone } = await denizWithoutPolling();
  phone.close();
  await owner.patch(`/tasks/${task.id}`, { reminderTime: '17:00' });

  await runBackgroundTask(phone);

  expect(notifications.scheduled()[0].at).toBe(at('2027-03-08 17:00'));
});

test('with the app closed, the background task sends a waiting tick', async () => {
  const { deniz, phone } = await denizWithoutPolling();
  phone.loseSignal();
  await tick('Close the till');
  await screen.findByText(/^No connection\. /);
  phone.close();
  phone.network.set('fine');

  await runBackgroundTask(phone);

  expect(await deniz.instance()).toMatchObject({ state: 'done' });
});

async function closedWithUnreadableKeystore() {
  const { phone } = await denizWithoutPolling({ reminderTime: '17:00' });
  await waitFor(() => expect(notifications.scheduled()).toHaveLength(60));
  phone.close();
  phone.secrets.unreadable.add('tikir.signIn');
  return phone;
}

test('a background task that cannot read the keystore cancels no reminder', async () => {
  const phone = await closedWithUnreadableKeystore();

  await runBackgroundTask(phone);

  expect(notifications.scheduled()).toHaveLength(60);
});

test('a keystore that fails once signs nobody out', async () => {
  const phone = await closedWithUnreadableKeystore();
  await phone.launch();
  phone.secrets.unreadable.clear();

  await tap('Try again');

  expect(await row('Close the till')).toBeOnTheScreen();
});

test('a sign-in that can never be read again can be given up', async () => {
  const phone = await closedWithUnreadableKeystore();
  await phone.launch();

  await tap('Sign in again');

  expect(await screen.findByText('Staff sign-in')).toBeOnTheScreen();
});

test('the back button closes a screen', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await denizWithoutPolling();
  await tap('Details of Close the till');
  await screen.findByText('History');

  await act(async () => listen.mock.calls.some(([, onBack]) => onBack()));

  expect(screen.queryByText('History')).toBeNull();
});

test('the back button closes a sheet', async () => {
  await denizWithoutPolling();
  await tap('Close the till');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText("Couldn't do it")).toBeNull();
});

test('a swipe down closes a sheet', async () => {
  await denizWithoutPolling();
  await tap('Close the till');

  fireGestureHandler(getByGestureTestId('sheet swipe'), [{ translationY: 200 }]);

  await untilGone("Couldn't do it");
});

test('a link opens its screen from a cold start', async () => {
  const { deniz, phone } = await denizWithoutPolling();
  Linking.getInitialURL.mockResolvedValueOnce(`tikir://app/tasks/${(await deniz.instance()).id}`);

  await phone.restart();

  expect(await screen.findByText('History')).toBeOnTheScreen();
});

test('a link to something that is gone says so, and offers no retry', async () => {
  const { deniz, phone } = await denizWithoutPolling();
  Linking.getInitialURL.mockResolvedValueOnce(`tikir://app/shifts/${deniz.id}`);

  await phone.restart();

  expect(await screen.findByText("This isn't here any more.")).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('a link straight to staff sign-in still leads back to the other ways in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('tikir://app/sign-in');
  await openApp();

  await tap('Back');

  expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
});

test('a link to a manager’s screen takes an employee Home', async () => {
  const { phone } = await denizWithoutPolling();
  Linking.getInitialURL.mockResolvedValueOnce('tikir://app/all-tasks');

  await phone.restart();

  expect(await row('Close the till')).toBeOnTheScreen();
});

test('the date picker’s weeks start on Monday', async () => {
  await denizWithoutPolling();
  await tap('Leave');
  await tap('Ask for leave');

  await tap(/^First day: /);

  if (Platform.OS === 'ios')
    expect(screen.getByTestId('system picker')).toHaveProp('locale', 'en-GB');
  else expect(DateTimePickerAndroid.open.mock.lastCall[0].firstDayOfWeek).toBe(1);
});

test('the header keeps clear of the status bar', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });

  await denizWithoutPolling();

  expect(screen.UNSAFE_getByType(HeaderBar).findAllByType('View')[0]).toHaveStyle({
    paddingTop: 47,
  });
});

test('a task’s title and a button’s label follow a large font, and wrap', async () => {
  await denizWithoutPolling();
  const title = screen.getByText('Close the till');

  await tap('Close the till');

  for (const text of [title, screen.getByText("Couldn't do it")]) {
    for (const limit of ['numberOfLines', 'maxFontSizeMultiplier', 'allowFontScaling'])
      expect(text).not.toHaveProp(limit);
  }
});

test('a screen that throws shows a way back', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(history, 'TaskHistory').mockImplementation(() => {
    throw new Error('Broken on purpose');
  });
  await denizWithoutPolling();
  await tap('Details of Close the till');

  await tap('Back to Home');

  await untilGone('Something went wrong');
  expect(await row('Close the till')).toBeOnTheScreen();
  broken.mockRestore();
  complaints.mockRestore();
});
