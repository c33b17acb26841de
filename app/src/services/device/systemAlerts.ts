import { addSeconds } from '@tikir/core/calendar/instants';
import { alertSubjectSchema } from '@tikir/core/contract/messages';
import type { Translate } from '@tikir/core/text/translate';
import * as Notifications from 'expo-notifications';
import isEqual from 'fast-deep-equal';
import { onAnswer } from './alertAnswers';
import type { AlertPermission, LocalAlert, Scheduling, SystemAlerts } from './alertTypes';

const CHANNEL = 'reminders';
/** The category that gives a notification its three buttons. A push adapter names it too. */
const ONE_TASK = 'oneTask';
const TEST_ID = 'test';
const TEST_DELAY_SECONDS = 5;

const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;

async function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<AlertPermission> {
  // On Android the channel can be switched off while the app is still allowed.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  if (granted) return 'granted';
  // Android 13 and later say "denied" even before they have asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function prepare(t: Translate): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('reminders.reminders'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  // A closed app never hears a button that doesn't open it.
  const options = { opensAppToForeground: true };
  const textInput = { submitButtonTitle: t('tasks.done'), placeholder: t('messages.addNote') };
  await Notifications.setNotificationCategoryAsync(ONE_TASK, [
    { identifier: 'done', buttonTitle: t('tasks.done'), options },
    { identifier: 'note', buttonTitle: t('messages.addNote'), options, textInput },
    { identifier: 'snooze', buttonTitle: t('messages.snooze'), options },
  ]);
}

function contentOf({
  title,
  body,
  subject,
  at,
}: LocalAlert): Notifications.NotificationContentInput {
  const buttons = subject.instanceIds.length === 1 ? { categoryIdentifier: ONE_TASK } : {};
  // The time is in the data because the two systems report a trigger in different ways.
  return { title, body, data: { ...subject, at }, sound: true, ...buttons };
}

function isSetAlready(alert: LocalAlert, waiting: Notifications.NotificationRequest[]): boolean {
  const set = waiting.find(({ identifier }) => identifier === alert.id)?.content;
  return (
    set?.title === alert.title &&
    set.body === alert.body &&
    isEqual(set.data, contentOf(alert).data)
  );
}

async function schedule(
  alerts: LocalAlert[],
  { plannedFrom, phoneNow, afresh }: Scheduling,
): Promise<void> {
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  const wanted = new Set([TEST_ID, ...alerts.map(({ id }) => id)]);
  // Cancelled first, to stay within iOS's limit at every moment.
  for (const { identifier, content } of waiting) {
    // The plan has moved past it, but Android may ring late, and it is still owed.
    const isOwed = String(content.data?.at) <= plannedFrom;
    if (!wanted.has(identifier) && !isOwed)
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // A slightly fast phone has already rung what the plan still holds, and iOS refuses a past time.
  const coming = alerts.filter(({ at }) => at > addSeconds(phoneNow, 1));
  for (const alert of coming.filter((one) => afresh || !isSetAlready(one, waiting))) {
    await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: contentOf(alert),
      trigger: { type: DATE, date: Date.parse(alert.at), channelId: CHANNEL },
    });
  }
}

async function withdrawAbout(instanceIds: Set<string>): Promise<void> {
  const isSettled = ({ content }: Notifications.NotificationRequest): boolean => {
    const subject = alertSubjectSchema.safeParse(content.data).data;
    return subject?.kind === 'reminder' && subject.instanceIds.every((id) => instanceIds.has(id));
  };
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    if (isSettled(request))
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isSettled(request)) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

export const systemAlerts: SystemAlerts = {
  permission: () => Notifications.getPermissionsAsync().then(toPermission),
  ask: () => Notifications.requestPermissionsAsync().then(toPermission),
  prepare,
  schedule,
  withdrawAbout,
  onAnswer,
  ringTest: async (text) => {
    await Notifications.scheduleNotificationAsync({
      identifier: TEST_ID,
      content: { ...text, sound: true },
      trigger: { type: TIME_INTERVAL, seconds: TEST_DELAY_SECONDS, channelId: CHANNEL },
    });
  },
  clear: async () => {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};

export async function devicePushToken(): Promise<string | null> {
  return String((await Notifications.getDevicePushTokenAsync()).data);
}
