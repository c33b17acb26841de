import { createAction } from '@reduxjs/toolkit';
import { startOfMinute } from '@tikir/core/calendar/instants';
import type { Storage } from '../services/device/device';
import { correctedNow } from './clock';
import { loadQueue } from './queue/storedQueue';
import { readStored } from './readStored';
import { selectTranslate } from './selectors';
import { keystoreFailed } from './session';
import { readSignIn } from './signIn';
import { COPIED_SLICES } from './slices';
import type { RootState, Thunk } from './types';
import { warned } from './warnings';

/** A slice as it lies in storage. A change to a copied slice's shape needs a new version. */
interface Copy {
  version: 1;
  userId: string | null;
  value: unknown;
}

// Android can't read back an entry of over 2 MB, and the queue must always find room.
const LONGEST_COPY = 1_500_000;

export const restored = createAction<Partial<RootState>>('restored');

function keyOf(name: string): string {
  return `tikir.copy.${name}`;
}

async function writeCopy(storage: Storage, name: string, copy: Copy): Promise<void> {
  const text = JSON.stringify(copy);
  if (text.length > LONGEST_COPY) throw new Error(`The copy of ${name} is too large to store`);
  await storage.setItem(keyOf(name), text);
}

/** Reads the sign-in, the queue and the copies from storage. It waits for no network. */
export function restore(): Thunk {
  return async (dispatch, getState, { device, savedCopies }) => {
    const signIn = await readSignIn(device.secrets).catch(() => 'unreadable' as const);
    if (signIn === 'unreadable') {
      dispatch(keystoreFailed({ phoneLanguage: device.language }));
      return;
    }

    const copies: Partial<RootState> = {};
    for (const name of COPIED_SLICES) {
      const copy = await readStored<Copy>(device.storage, keyOf(name));
      // Two browser tabs share one storage, and may have held two people.
      const isTheirs = name === 'phone' || copy?.userId === signIn?.userId;
      if (copy && isTheirs) Object.assign(copies, { [name]: copy.value });
    }
    // Sending reads the queue again, and reports a failure.
    await dispatch(loadQueue()).catch(() => {});

    // The background task and the first screen may both get here.
    if (getState().session.restored) return;
    const state = { ...getState(), ...copies };
    for (const name of COPIED_SLICES) savedCopies.set(name, state[name]);
    const minute = startOfMinute(correctedNow(device, state));
    const session = {
      ...state.session,
      restored: true,
      signIn,
      phoneLanguage: device.language,
      minute,
    };
    dispatch(restored({ ...copies, session }));
  };
}

/** Writes the slices that changed since they were last written. */
export function saveCopies(): Thunk {
  return (dispatch, getState, { device, locks, savedCopies }) =>
    locks.copies.runExclusive(async () => {
      const state = getState();
      const userId = state.session.signIn?.userId ?? null;
      const changed = COPIED_SLICES.filter((name) => state[name] !== savedCopies.get(name));
      for (const name of changed) {
        savedCopies.set(name, state[name]);
        await writeCopy(device.storage, name, { version: 1, userId, value: state[name] }).catch(
          () => dispatch(warned(selectTranslate(state)('queue.couldNotKeepCopy'))),
        );
      }
    });
}
