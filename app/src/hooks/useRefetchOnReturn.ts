import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Tabs and covered screens stay mounted, so coming back to one would show old data. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const navigation = useNavigation();
  // A ref, so that leaving a screen doesn't draw it again.
  const hasLeft = useRef(!navigation.isFocused());
  useEffect(() => navigation.addListener('blur', () => (hasLeft.current = true)), [navigation]);
  useEffect(
    () => navigation.addListener('focus', () => hasLeft.current && refetch()),
    [navigation, refetch],
  );
}
