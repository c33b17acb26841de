import { useIsFocused } from '@react-navigation/native';

/** Often enough that a colleague's tick shows within 10 seconds, the call included. */
export const POLL_MS = 7000;

/** Query options that keep it fresh while its screen is in view. */
export function useLive(everyMs = POLL_MS): {
  pollingInterval: number;
  skipPollingIfUnfocused: true;
} {
  return { pollingInterval: useIsFocused() ? everyMs : 0, skipPollingIfUnfocused: true };
}
