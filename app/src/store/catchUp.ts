import { replan } from './alerts/replan';
import { keepTime } from './clock';
import { restore, saveCopies } from './copies';
import { sendQueue } from './queue/sendQueue';
import { refreshEverything } from './refresh';
import { tellOfSignOuts } from './signOut';
import type { Thunk } from './types';

/** All that is owed after time away: on launch, on coming to the front, and in the background task. */
export function catchUp(): Thunk {
  return async (dispatch, getState) => {
    if (!getState().session.restored) await dispatch(restore());
    // With the sign-in unread, going on would look like a sign-out, and cancel every alert.
    if (!getState().session.restored) return;

    dispatch(keepTime());
    await Promise.all([
      dispatch(sendQueue()),
      dispatch(refreshEverything()),
      dispatch(tellOfSignOuts()),
    ]);
    await Promise.all([dispatch(replan({ afresh: true })), dispatch(saveCopies())]);
  };
}
