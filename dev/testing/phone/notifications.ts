import { Platform } from 'react-native';

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

/** The system's side of notifications: what waits, what shows, and what the person may press. */
export const notifications = {
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  /** What the person answers when the system asks. */
  willAllow: true,
  waiting: new Map(),
  shown: new Map(),
  /** Android 15 ignores the dismissal of these, which were replied to, until they are replaced. */
  heldByReply: new Set<string>(),
  /** The library's calls whose names match this reject. */
  failing: null as RegExp | null,
  categories: new Map(),
  channels: new Map(),
  listeners: new Set<(response: object) => void>(),
  lastResponse: null as object | null,

  reset() {
    Object.assign(this, {
      permission: 'granted',
      willAllow: true,
      lastResponse: null,
      failing: null,
    });
    this.heldByReply.clear();
    for (const held of [this.waiting, this.shown, this.categories, this.channels]) held.clear();
  },

  /** The waiting notifications, soonest first. */
  scheduled() {
    return [...this.waiting.values()]
      .filter(({ trigger }) => trigger.date)
      .sort((a, b) => a.trigger.date - b.trigger.date)
      .map(({ identifier, content, trigger }) => ({
        identifier,
        ...content,
        at: new Date(trigger.date).toISOString(),
      }));
  },

  /** Shows the next waiting notification, as the system would at its time. */
  ringNext() {
    const request = this.waiting.get(this.scheduled()[0].identifier);
    this.waiting.delete(request.identifier);
    this.shown.set(request.identifier, request);
    const buttons = this.categories.get(request.content.categoryIdentifier) ?? [];

    const respond = (actionIdentifier: string, userText?: string) => {
      const response = { notification: { request }, actionIdentifier, userText };
      this.lastResponse = response;
      if (userText && Platform.OS === 'android') this.heldByReply.add(request.identifier);
      for (const listener of [...this.listeners]) listener(response);
    };
    return {
      buttons: buttons.map((button) => button.buttonTitle),
      tap: () => respond(DEFAULT_ACTION),
      press: (title: string, typed?: string) =>
        respond(buttons.find((button) => button.buttonTitle === title).identifier, typed),
    };
  },
};

const permissionStatus = async () => ({
  granted: notifications.permission === 'granted',
  canAskAgain: notifications.permission !== 'denied',
});

const library = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
  getPermissionsAsync: permissionStatus,
  requestPermissionsAsync: async () => {
    notifications.permission = notifications.willAllow ? 'granted' : 'denied';
    return permissionStatus();
  },
  setNotificationHandler: () => {},
  getNotificationChannelAsync: async (id) => notifications.channels.get(id) ?? null,
  // Once a channel exists, the app can change only its name.
  setNotificationChannelAsync: async (id, channel) =>
    notifications.channels.set(id, {
      ...(notifications.channels.get(id) ?? channel),
      name: channel.name,
    }),
  deleteNotificationChannelAsync: async (id) => notifications.channels.delete(id),
  setNotificationCategoryAsync: async (id, buttons) => notifications.categories.set(id, buttons),
  getAllScheduledNotificationsAsync: async () => [...notifications.waiting.values()],
  scheduleNotificationAsync: async (request) => {
    if (request.trigger?.type) return notifications.waiting.set(request.identifier, request);
    notifications.heldByReply.delete(request.identifier);
    return notifications.shown.set(request.identifier, request);
  },
  cancelScheduledNotificationAsync: async (id) => notifications.waiting.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notifications.waiting.clear(),
  getPresentedNotificationsAsync: async () =>
    [...notifications.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id) => {
    if (!notifications.heldByReply.has(id)) notifications.shown.delete(id);
  },
  dismissAllNotificationsAsync: async () => notifications.shown.clear(),
  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse: () => {
    notifications.lastResponse = null;
  },
  addNotificationResponseReceivedListener: (listener) => {
    notifications.listeners.add(listener);
    return { remove: () => notifications.listeners.delete(listener) };
  },
};

const mayFail =
  (name: string, call) =>
  async (...given) => {
    if (notifications.failing?.test(name)) throw new Error(`Call to ${name} has been rejected.`);
    return call(...given);
  };

export const nativeModule = Object.fromEntries(
  Object.entries(library).map(([name, part]) => [
    name,
    name.endsWith('Async') ? mayFail(name, part) : part,
  ]),
);
