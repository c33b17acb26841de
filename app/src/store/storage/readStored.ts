import type { KeyValueStore } from '../../services/device/device';

/** The value that a stored text holds, or null if the text is missing or garbled. */
export function parseStored<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/** A stored value, or null if it is missing or unreadable. Neither may keep the app from opening. */
export function readStored<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  return store.getItem(key).then(parseStored<Value>, () => null);
}
