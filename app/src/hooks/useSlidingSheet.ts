import { useEffect, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Under reduced motion, Reanimated makes each of these a jump.
const SLIDE_UP = { duration: 220, easing: Easing.out(Easing.cubic) };
const SLIDE_DOWN = { duration: 150 };
/** A swipe closes the sheet if it is this long, or this fast: in points, and points a second. */
const CLOSING_DISTANCE = 80;
const CLOSING_SPEED = 800;

/** Slides a sheet up as it opens, and lets a swipe take it down. */
export function useSlidingSheet(onClose: () => void): {
  swipe: PanGesture;
  position: AnimatedStyle<ViewStyle>;
} {
  const outOfSight = useWindowDimensions().height;
  const drop = useSharedValue(useReducedMotion() ? 0 : outOfSight);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  // A sheet that outlives a swipe, to ask about unsaved text, comes up again.
  const [swipes, setSwipes] = useState(0);
  useEffect(() => drop.set(withTiming(0, SLIDE_UP)), [drop, swipes]);
  const close = (): void => {
    setSwipes((count) => count + 1);
    onClose();
  };

  const swipe = Gesture.Pan()
    .withTestId('sheet swipe')
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => drop.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, wasReleased) => {
      const closes = wasReleased && (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED);
      if (closes) drop.set(withTiming(outOfSight, SLIDE_DOWN, () => scheduleOnRN(close)));
      else drop.set(withTiming(0, SLIDE_UP));
    });

  return { swipe, position };
}
