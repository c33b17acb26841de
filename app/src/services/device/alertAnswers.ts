import { alertSubjectSchema } from '@tikir/core/contract/messages';
import * as Notifications from 'expo-notifications';
import type { AlertAnswer } from './alertTypes';

const BUTTONS = ['done', 'note', 'snooze'] as const;

function toAnswer({
  notification,
  actionIdentifier,
  userText,
}: Notifications.NotificationResponse): AlertAnswer | null {
  const { identifier, content } = notification.request;
  const subject = alertSubjectSchema.safeParse(content.data).data;
  if (!subject) return null;
  const button = BUTTONS.find((name) => name === actionIdentifier) ?? 'open';
  return {
    id: `${identifier}.${button}`,
    button,
    typed: userText ?? '',
    body: content.body ?? '',
    subject,
  };
}

export function onAnswer(listener: (answer: AlertAnswer) => boolean): () => void {
  // On a cold start the system may report one answer both ways.
  const heard = new Set<string>();

  const hear = (response: Notifications.NotificationResponse | null): void => {
    const answer = response && toAnswer(response);
    if (!answer) return;
    if (!heard.has(answer.id) && !listener(answer)) return;
    heard.add(answer.id);
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification up after one of its buttons is pressed.
    void Notifications.dismissNotificationAsync(response.notification.request.identifier);
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  hear(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
