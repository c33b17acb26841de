import { useFocusEffect } from '@react-navigation/native';
import type { Instant } from '@tikir/core/calendar/instants';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { readNow } from '../store/state/clock';
import { useAppDispatch } from './useStore';

/** When the screen last came into view, or the app to the front. */
export function useVisitStart(): Instant {
  const dispatch = useAppDispatch();
  const [start, setStart] = useState(() => dispatch(readNow()));
  useFocusEffect(
    useCallback(() => {
      const begin = (): void => setStart(dispatch(readNow()));
      begin();
      const subscription = AppState.addEventListener(
        'change',
        (state) => state === 'active' && begin(),
      );
      return () => subscription.remove();
    }, [dispatch]),
  );
  return start;
}
