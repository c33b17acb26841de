import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { fireEvent, openApp, screen, tap, waitFor } from '@tikir/dev/testing/phone';
import { Dimensions, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const KEYBOARD_HEIGHT = 300;
const HOME_BAR_HEIGHT = 34;
const MARGIN = 12;

// The library's own views run here, under a provider which says that the keyboard is open.
jest.mock('react-native-keyboard-controller', () => {
  const { makeMutable } = jest.requireActual('react-native-reanimated');
  jest.requireActual('react-native').NativeModules.KeyboardController = {
    getConstants: () => ({}),
    setInputMode() {},
    setDefaultMode() {},
    addListener() {},
    removeListeners() {},
  };
  const { KeyboardAvoidingView, KeyboardContext, KeyboardStickyView } = jest.requireActual(
    'react-native-keyboard-controller',
  );
  return {
    ...jest.requireActual('react-native-keyboard-controller/jest'),
    KeyboardAvoidingView,
    KeyboardStickyView,
    KeyboardProvider({ children }) {
      const reanimated = { progress: makeMutable(1), height: makeMutable(-KEYBOARD_HEIGHT) };
      const open = { reanimated, setKeyboardHandlers: () => () => {} };
      return <KeyboardContext value={open}>{children}</KeyboardContext>;
    },
  };
});

beforeEach(() => {
  useSafeAreaInsets.mockReturnValue({ top: 47, bottom: HOME_BAR_HEIGHT, left: 0, right: 0 });
});

/** How far above the screen's lower edge the views around an element hold it. Jest lays out none. */
function liftOf({ parent: view }) {
  if (!view) return 0;
  if (view.type !== 'View') return liftOf(view);
  const style = StyleSheet.flatten([view.props.style, view.props.jestAnimatedStyle?.value]);
  const padding = style.paddingBottom ?? style.paddingVertical ?? 0;
  return padding - (style.transform?.[0]?.translateY ?? 0) + liftOf(view);
}

test('the note sheet’s buttons ride above the keyboard', async () => {
  const { deniz } = await cafeWithTask();
  await openApp({ as: deniz });

  await tap('Close the till');
  const lowest = screen.getByRole('button', { name: "Couldn't do it" });
  fireEvent(lowest, 'layout', { nativeEvent: { layout: { y: 0, ...Dimensions.get('window') } } });

  await waitFor(() => expect(liftOf(lowest)).toBe(KEYBOARD_HEIGHT + HOME_BAR_HEIGHT + MARGIN));
});

test('a form’s button rides above the keyboard', async () => {
  await openApp();

  await tap('Staff sign-in');

  expect(liftOf(screen.getByRole('button', { name: 'Sign in' }))).toBe(KEYBOARD_HEIGHT + MARGIN);
});
