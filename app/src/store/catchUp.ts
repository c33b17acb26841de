import { tellOfSignOuts } from './accounts/signOut';
import { replan } from './alerts/replan';
import { restore, saveCopies } from './copies/copies';
import { refreshEverything } from './copies/refresh';
import { sendQueue } from './queue/sendQueue';
import { keepTime } from './state/clock';
import type { Thunk } from './state/types';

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
