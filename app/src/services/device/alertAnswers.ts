import { alertSubjectSchema } from '@tikir/core/contract/messages';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertChannel } from './alertChannel';
import type { AlertAnswer } from './alertTypes';

const BUTTONS = ['done', 'note', 'snooze'] as const;

/** Time enough for Android to show a notification that it has been handed. */
const SHOWN_WITHIN_MS = 1000;

/** A short number that stands for a text, since an action's id has no room for a whole note. */
function fingerprint(text: string): number {
  return text.split('').reduce((sum, letter) => (sum * 65599 + letter.charCodeAt(0)) % 2 ** 32, 0);
}

function toAnswer({
  notification,
  actionIdentifier,
  userText,
}: Notifications.NotificationResponse): AlertAnswer | null {
  const { identifier, content } = notification.request;
  const subject = alertSubjectSchema.safeParse(content.data).data;
  if (!subject) return null;
  const button = BUTTONS.find((name) => name === actionIdentifier) ?? 'open';
  const typed = userText ?? '';
  return {
    id: `${identifier}.${button}.${fingerprint(typed)}`,
    button,
    typed,
    body: content.body ?? '',
    subject,
  };
}

/** Android leaves a notification up after one of its buttons is pressed. */
async function takeDown(
  channel: AlertChannel,
  { notification, userText }: Notifications.NotificationResponse,
): Promise<void> {
  const { identifier, content } = notification.request;
  if (Platform.OS === 'android' && userText) {
    // After a typed reply it even ignores a dismissal, until the app has replaced the notification.
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: content.title, body: content.body, data: content.data, sound: false },
      trigger: channel.id ? { channelId: channel.id } : null,
    });
    await new Promise((resolve) => setTimeout(resolve, SHOWN_WITHIN_MS));
  }
  await Notifications.dismissNotificationAsync(identifier);
}

export function onAnswer(
  channel: AlertChannel,
  listener: (answer: AlertAnswer) => boolean,
): () => void {
  // On a cold start the system may report one answer both ways.
  const heard = new Set<string>();

  const hear = (response: Notifications.NotificationResponse | null): void => {
    const answer = response && toAnswer(response);
    if (!answer) return;
    if (!heard.has(answer.id) && !listener(answer)) return;
    heard.add(answer.id);
    Notifications.clearLastNotificationResponse();
    void takeDown(channel, response);
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  hear(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
