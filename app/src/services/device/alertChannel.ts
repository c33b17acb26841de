import * as Notifications from 'expo-notifications';

/** Android rings a notification as its channel says. On iOS these calls do nothing. */
export interface AlertChannel {
  id?: string;
  create(name: string): Promise<void>;
  /** A person can switch a channel off while the app is still allowed. */
  isSwitchedOff(): Promise<boolean>;
}

// A channel can't be changed once a phone has it. To ring differently, retire its id for a new one.
const ID = 'taskReminders';
const RETIRED_ID = 'reminders';

export const reminderChannel: AlertChannel = {
  id: ID,
  create: async (name) => {
    await Notifications.setNotificationChannelAsync(ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    await Notifications.deleteNotificationChannelAsync(RETIRED_ID);
  },
  isSwitchedOff: async () => {
    const channel = await Notifications.getNotificationChannelAsync(ID);
    return channel?.importance === Notifications.AndroidImportance.NONE;
  },
};
