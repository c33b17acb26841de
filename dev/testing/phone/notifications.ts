const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

/** The system's side of notifications: what waits, what shows, and what the person may press. */
export const notifications = {
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  /** What the person answers when the system asks. */
  willAllow: true,
  waiting: new Map(),
  shown: new Map(),
  categories: new Map(),
  channels: new Map(),
  listeners: new Set<(response: object) => void>(),
  lastResponse: null as object | null,

  reset() {
    Object.assign(this, { permission: 'granted', willAllow: true, lastResponse: null });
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

export const nativeModule = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval' },
  getPermissionsAsync: permissionStatus,
  requestPermissionsAsync: async () => {
    notifications.permission = notifications.willAllow ? 'granted' : 'denied';
    return permissionStatus();
  },
  setNotificationHandler: () => {},
  getNotificationChannelAsync: async (id) => notifications.channels.get(id) ?? null,
  // Once a channel exists, only the person can change its importance.
  setNotificationChannelAsync: async (id, channel) =>
    notifications.channels.set(id, { ...channel, ...notifications.channels.get(id) }),
  setNotificationCategoryAsync: async (id, buttons) => notifications.categories.set(id, buttons),
  getAllScheduledNotificationsAsync: async () => [...notifications.waiting.values()],
  scheduleNotificationAsync: async (request) =>
    notifications.waiting.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => notifications.waiting.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notifications.waiting.clear(),
  getPresentedNotificationsAsync: async () =>
    [...notifications.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id) => notifications.shown.delete(id),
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
