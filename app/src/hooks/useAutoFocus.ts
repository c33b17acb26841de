import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

const WINDOW_READY_MS = 250;

/** An input's `autoFocus`. Android opens no keyboard for a sheet's input that takes the focus at once. */
export function useAutoFocus(wanted = false): {
  ref: RefObject<TextInput | null>;
  autoFocus: boolean;
} {
  const ref = useRef<TextInput>(null);
  const mustWait = Platform.OS === 'android';
  useEffect(() => {
    if (!wanted || !mustWait) return;
    const timer = setTimeout(() => ref.current?.focus(), WINDOW_READY_MS);
    return () => clearTimeout(timer);
  }, [wanted, mustWait]);
  return { ref, autoFocus: wanted && !mustWait };
}
