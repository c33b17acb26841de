import { createAction } from '@reduxjs/toolkit';
import { startOfMinute } from '@tikir/core/calendar/instants';
import { readSignIn } from '../accounts/signIn';
import { correctedNow } from '../state/clock';
import { selectTranslate } from '../state/selectors';
import { keystoreFailed } from '../state/session';
import { COPIED_SLICES } from '../state/slices';
import type { RootState, Thunk } from '../state/types';
import { warned } from '../state/warnings';
import { readStored } from '../storage/readStored';
import { loadQueue } from '../storage/storedQueue';
import { COPY_VERSION, upgradeCopy } from './upgradeCopies';

/** A slice as it lies in storage. */
interface Copy {
  version: number;
  userId: string | null;
  value: unknown;
}

/** Stands for a slice's saved state after a failed write, so that the next save tries again. */
const UNSAVED = Symbol('unsaved');

export const restored = createAction<Partial<RootState>>('restored');

function keyOf(name: string): string {
  return `tikir.copy.${name}`;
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
      const value = copy && isTheirs && upgradeCopy(name, copy.version, copy.value);
      if (value) Object.assign(copies, { [name]: value });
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
        try {
          const copy: Copy = { version: COPY_VERSION, userId, value: state[name] };
          await device.storage.setItem(keyOf(name), JSON.stringify(copy));
          savedCopies.set(name, state[name]);
        } catch {
          const isFirstFailure = ![...savedCopies.values()].includes(UNSAVED);
          savedCopies.set(name, UNSAVED);
          if (isFirstFailure) dispatch(warned(selectTranslate(state)('queue.couldNotKeepCopy')));
        }
      }
    });
}
