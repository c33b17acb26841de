import { Linking } from 'react-native';
import { useDevice } from '../contexts/device';
import { showFailure } from '../services/notices';

/** Null if this build names no privacy policy. */
export function useOpenPrivacyPolicy(): (() => void) | null {
  const { privacyPolicyUrl } = useDevice();
  return privacyPolicyUrl ? () => Linking.openURL(privacyPolicyUrl).catch(showFailure) : null;
}
