import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Tabs and covered screens stay mounted, so coming back to one would show old data. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const isInView = useIsFocused();
  const wasInView = useRef(isInView);
  useEffect(() => {
    if (isInView && !wasInView.current) refetch();
    wasInView.current = isInView;
  }, [isInView, refetch]);
}
