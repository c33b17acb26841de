import type { KeyValueStore } from '../../services/device/device';
import { callServer } from '../api/callServer';
import { signedOut } from '../state/session';
import type { Thunk } from '../state/types';
import { readStored } from '../storage/readStored';

// Until the server hears of a sign-out, it believes that this phone still rings for that person.
// So their token is kept, for this one use, until it has heard.
const UNTOLD_KEY = 'tikir.untoldSignOuts';

async function readUntold(secrets: KeyValueStore): Promise<string[]> {
  return (await readStored<string[]>(secrets, UNTOLD_KEY)) ?? [];
}

export function tellOfSignOuts(): Thunk {
  return async (dispatch, _getState, { device: { secrets } }) => {
    for (const token of await readUntold(secrets)) {
      const { error } = await dispatch(
        callServer({ method: 'POST', url: '/auth/sign-out', token }),
      );
      if (error && error.status !== 401) return;
      const untold = await readUntold(secrets);
      const others = untold.filter((other) => other !== token);
      // A list that couldn't be read looks empty, and must not be written back.
      if (untold.length > 0) await secrets.setItem(UNTOLD_KEY, JSON.stringify(others));
    }
  };
}

/** Takes effect at once, with or without a network. */
export function signOut(): Thunk {
  return async (dispatch, getState, { device: { secrets } }) => {
    const { signIn } = getState().session;
    if (!signIn) return;
    dispatch(signedOut({ because: null }));
    await secrets.setItem(
      UNTOLD_KEY,
      JSON.stringify([...(await readUntold(secrets)), signIn.token]),
    );
    await dispatch(tellOfSignOuts());
  };
}
