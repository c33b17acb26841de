import { addSeconds } from '@tikir/core/calendar/instants';
import { alertSubjectSchema, type MessageText } from '@tikir/core/contract/messages';
import type { Translate } from '@tikir/core/text/translate';
import * as Notifications from 'expo-notifications';
import isEqual from 'fast-deep-equal';
import { onAnswer } from './alertAnswers';
import { reminderChannel, type AlertChannel } from './alertChannel';
import type { AlertPermission, LocalAlert, Scheduling, SystemAlerts } from './alertTypes';

/** The category that gives a notification its three buttons. A push adapter names it too. */
const ONE_TASK = 'oneTask';
const TEST_ID = 'test';
const TEST_DELAY_SECONDS = 5;

// iOS's Focus holds back whatever is not time-sensitive.
const RINGING = { sound: true, interruptionLevel: 'timeSensitive' } as const;

const { DATE, TIME_INTERVAL } = Notifications.SchedulableTriggerInputTypes;

async function toPermission(
  channel: AlertChannel,
  { granted, canAskAgain }: Notifications.NotificationPermissionsStatus,
): Promise<AlertPermission> {
  if (await channel.isSwitchedOff()) return 'denied';
  if (granted) return 'granted';
  // Android 13 and later say "denied" even before they have asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function prepare(channel: AlertChannel, t: Translate): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  await channel.create(t('reminders.reminders'));
  // A closed app never hears a button that doesn't open it.
  const options = { opensAppToForeground: true };
  const textInput = { submitButtonTitle: t('instances.done'), placeholder: t('messages.addNote') };
  await Notifications.setNotificationCategoryAsync(ONE_TASK, [
    { identifier: 'done', buttonTitle: t('instances.done'), options },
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
  return { title, body, data: { ...subject, at }, ...RINGING, ...buttons };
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
  channel: AlertChannel,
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
      trigger: { type: DATE, date: Date.parse(alert.at), channelId: channel.id },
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

async function ringTest(channel: AlertChannel, text: MessageText): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: TEST_ID,
    content: { ...text, ...RINGING },
    trigger: { type: TIME_INTERVAL, seconds: TEST_DELAY_SECONDS, channelId: channel.id },
  });
}

async function clear(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

export function alertsOn(channel: AlertChannel): SystemAlerts {
  return {
    permission: async () => toPermission(channel, await Notifications.getPermissionsAsync()),
    ask: async () => toPermission(channel, await Notifications.requestPermissionsAsync()),
    prepare: (t) => prepare(channel, t),
    schedule: (alerts, how) => schedule(channel, alerts, how),
    ringTest: (text) => ringTest(channel, text),
    onAnswer: (listener) => onAnswer(channel, listener),
    withdrawAbout,
    clear,
  };
}

export const systemAlerts: SystemAlerts = alertsOn(reminderChannel);

export async function devicePushToken(): Promise<string | null> {
  return String((await Notifications.getDevicePushTokenAsync()).data);
}
