import { cleanupAsync, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import Toast from 'react-native-toast-message';
import { putPhonesAway } from '../device';
import { notifications } from './notifications';

// Only icons and the libraries' native halves are replaced. All of the app's own code runs.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  '@react-native-community/datetimepicker',
  () => jest.requireActual('./datePicker').nativeModule,
);
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APPLICATION_DETAILS_SETTINGS: 'app details',
    REQUEST_SCHEDULE_EXACT_ALARM: 'exact alarms',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => jest.requireActual('./notifications').nativeModule);

process.env.TEST_SERVER_URL =
  process.env.TEST_SERVER_URLS.split(' ')[Number(process.env.JEST_WORKER_ID) - 1];

configure({ asyncUtilTimeout: 30_000 });

// React keeps a stack trace for each element, and Jest's 100 frames make that a fifth of a test.
// Expo's preset needs a few to find its mocks.
Error.stackTraceLimit = 10;
// The preset's own is a spy, which would record every one of React's readings.
performance.now = Date.now;

// On a busy machine, a notice could otherwise go before the test has looked for it.
const { show } = Toast;
Toast.show = (notice) => show({ ...notice, autoHide: false });

beforeEach(() => {
  // Replies come from a real server at any moment, so React must not expect them inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  notifications.reset();
});

afterEach(async () => {
  await cleanupAsync();
  await putPhonesAway();
});
