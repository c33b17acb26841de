import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Animated, { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSlidingSheet } from './useSlidingSheet';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const onClose = jest.fn();

function BareSheet() {
  const { swipe, position } = useSlidingSheet(onClose);
  return (
    <GestureDetector gesture={swipe}>
      <Animated.View testID="sheet" style={position} />
    </GestureDetector>
  );
}

const drop = () => getAnimatedStyle(screen.getByTestId('sheet')).transform[0].translateY;
const untilStill = () => act(() => jest.advanceTimersByTimeAsync(500));

function open({ reducedMotion = false } = {}) {
  useReducedMotion.mockReturnValue(reducedMotion);
  render(<BareSheet />);
}

async function openAndSwipe(end) {
  open();
  await untilStill();
  fireGestureHandler(getByGestureTestId('sheet swipe'), [
    { state: State.ACTIVE },
    { state: State.END, ...end },
  ]);
  await untilStill();
}

test('a sheet slides up from below the screen', async () => {
  open();
  const atFirst = drop();

  await untilStill();

  expect([atFirst, drop()]).toEqual([Dimensions.get('window').height, 0]);
});

test('with reduced motion, a sheet opens in its place', () => {
  open({ reducedMotion: true });

  expect(drop()).toBe(0);
});

test.each([
  ['a long swipe closes the sheet', { translationY: 120, velocityY: 0 }, 1],
  ['a flick closes the sheet', { translationY: 30, velocityY: 1500 }, 1],
  ['a short, slow drag leaves the sheet open', { translationY: 30, velocityY: 50 }, 0],
  [
    'a swipe that the system interrupts leaves the sheet open',
    { translationY: 120, state: State.CANCELLED },
    0,
  ],
])('%s', async (_case, end, closings) => {
  await openAndSwipe(end);

  expect(onClose).toHaveBeenCalledTimes(closings);
});

test('a sheet that stays open after a swipe, to ask a question, comes back up', async () => {
  await openAndSwipe({ translationY: 120 });

  await untilStill();

  expect(drop()).toBe(0);
});
