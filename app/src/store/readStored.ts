import type { KeyValueStore } from '../services/device/device';

/** A stored value, or null if it is missing or unreadable. Neither may keep the app from opening. */
export async function readStored<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await store.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}
