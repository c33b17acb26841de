import Toast from 'react-native-toast-message';

export interface Notice {
  text: string;
  tone?: 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

const TO_GLANCE_MS = 2500;
const TO_READ_OR_ACT_MS = 6000;

export function showNotice({ tone = 'success', ...notice }: Notice): void {
  const visibilityTime = tone === 'success' && !notice.action ? TO_GLANCE_MS : TO_READ_OR_ACT_MS;
  Toast.show({ type: 'notice', props: { ...notice, tone }, visibilityTime });
}

/** For `.catch`. The server's refusals and the app's own errors are already in the reader's words. */
export function showFailure(error: { message: string }): void {
  showNotice({ text: error.message, tone: 'danger' });
}

export function hideNotice(): void {
  Toast.hide();
}
