import { useId, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_MS = 600;
/** How far a finger strays between the two halves of a double tap, in points. */
const SAME_SPOT = 24;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

interface Tap extends Touch {
  control: string;
}

/** The last tap that acted, on any control. */
let lastTap: Tap | undefined;

function isSecondHalf(tap: Tap, first: Tap): boolean {
  return (
    tap.timestamp - first.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < SAME_SPOT
  );
}

function mayAct(tap: Tap): boolean {
  if (lastTap && tap.control !== lastTap.control && isSecondHalf(tap, lastTap)) return false;
  lastTap = tap;
  return true;
}

/**
 * A control's handlers, which ignore a double tap's second half when the first brought the control
 * under the finger. A new label makes it another control: Break has become End break.
 */
export function useDoubleTapGuard<Event>(
  label: string | undefined,
  onPress: ((event: Event) => void) | undefined,
): { onPressIn: (event: GestureResponderEvent) => void; onPress: (event: Event) => void } {
  const control = `${useId()} ${label}`;
  const touch = useRef<Touch>(null);

  return {
    onPressIn: ({ nativeEvent: { pageX, pageY, timestamp } }) => {
      touch.current = { pageX, pageY, timestamp };
    },
    onPress: (event) => {
      // A screen reader presses with no touch.
      const tap = touch.current && { ...touch.current, control };
      touch.current = null;
      if (!tap || mayAct(tap)) onPress?.(event);
    },
  };
}
