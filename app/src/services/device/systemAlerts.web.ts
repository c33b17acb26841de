import type { SystemAlerts } from './alertTypes';

const nothing = (): Promise<void> => Promise.resolve();

/** A browser can't ring with its page closed. There, reminders come to the inbox and Telegram. */
export const systemAlerts: SystemAlerts = {
  permission: () => Promise.resolve('unsupported'),
  ask: () => Promise.resolve('unsupported'),
  prepare: nothing,
  schedule: nothing,
  ringTest: nothing,
  withdrawAbout: nothing,
  clear: nothing,
  onAnswer: () => () => {},
};

export function devicePushToken(): Promise<string | null> {
  return Promise.resolve(null);
}
