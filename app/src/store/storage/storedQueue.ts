import { actionDropped, actionsStored, queueLoaded } from '../state/queue';
import type { QueuedAction } from '../state/queuedActions';
import { selectTranslate } from '../state/selectors';
import type { Thunk } from '../state/types';
import { readStored } from './readStored';

// Each action has a key of its own, so two browser tabs can't overwrite each other's.
const KEY_PREFIX = 'tikir.queue.';

/** Takes in the stored actions that the store doesn't hold: an earlier run's, or another tab's. */
export function loadQueue(): Thunk {
  return (dispatch, getState, { device: { storage, isStorageShared }, locks }) =>
    locks.queue.runExclusive(async () => {
      if (getState().queue.isLoaded && !isStorageShared) return;

      const held = new Set(getState().queue.actions.map(({ id }) => KEY_PREFIX + id));
      const keys = (await storage.getAllKeys()).filter(
        (key) => key.startsWith(KEY_PREFIX) && !held.has(key),
      );
      // One that can't be read stays in storage for the next try, and holds up no other.
      const found = (
        await Promise.all(keys.map((key) => readStored<QueuedAction>(storage, key)))
      ).filter((action) => action !== null);
      if (found.length > 0) dispatch(actionsStored(found));
      if (found.length === keys.length) dispatch(queueLoaded());
    });
}

/** Stores the action, and only then shows it. Rejects, in the reader's words, if storage fails. */
export function storeAction(action: QueuedAction): Thunk {
  return async (dispatch, getState, { device }) => {
    await device.storage
      .setItem(KEY_PREFIX + action.id, JSON.stringify(action))
      .catch((cause: unknown) => {
        throw new Error(selectTranslate(getState())('queue.couldNotStore'), { cause });
      });
    dispatch(actionsStored([action]));
  };
}

export function dropAction(action: QueuedAction): Thunk {
  return (dispatch, _getState, { device, locks }) =>
    locks.queue.runExclusive(async () => {
      await device.storage.removeItem(KEY_PREFIX + action.id);
      dispatch(actionDropped(action));
    });
}
