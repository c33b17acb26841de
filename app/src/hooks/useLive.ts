import { useIsFocused } from '@react-navigation/native';
import { useDevice } from '../contexts/device';

/** Query options that keep it fresh while its screen is in view. */
export function useLive(everyMs?: number): {
  pollingInterval: number;
  skipPollingIfUnfocused: true;
} {
  const { pollMs } = useDevice();
  return {
    pollingInterval: useIsFocused() ? (everyMs ?? pollMs) : 0,
    skipPollingIfUnfocused: true,
  };
}
