import { waitFor } from '@testing-library/react-native';
import { at, cafeWithTask } from '../cafe';
import { notifications } from './notifications';
import { openApp } from './openApp';

/** Deniz's phone, in a café where "Close the till" rings at 17:00. */
export async function denizWithReminder(options = {}) {
  const cafe = await cafeWithTask({ reminderTime: '17:00' });
  const phone = await openApp({ as: cafe.deniz, ...options });
  return { ...cafe, phone };
}

export const nextRingIs = (time: string) =>
  waitFor(() => expect(notifications.scheduled()[0]?.at).toBe(at(time)));
