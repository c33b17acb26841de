import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { api, changeSaved, EVERY_READ, READS_OF_ACTIONS } from '../services/api/api';
import { accessDoubted } from './account';
import { saveCopies } from './copies';
import { sendQueue } from './queue/sendQueue';
import { actionConfirmed } from './queue/slice';
import { refreshAccount, refreshOpenAgenda } from './refresh';
import { selectWorkspaceId } from './selectors';
import { signedOut } from './session';
import { forgetSignIn } from './signIn';
import { tellOfSignOuts } from './signOut';
import { COPIED_SLICES } from './slices';
import type { AppDispatch, RootState } from './types';

/** What the store does by itself when its state changes. */
export function createReactions(): Middleware {
  const { middleware, startListening: on } = createListenerMiddleware<RootState, AppDispatch>();

  on({
    predicate: (_action, now, before) => COPIED_SLICES.some((name) => now[name] !== before[name]),
    effect: (_action, { dispatch }) => dispatch(saveCopies()),
  });

  on({
    predicate: (_action, now, before) =>
      selectWorkspaceId(now) !== selectWorkspaceId(before) && before.session.restored,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await dispatch(refreshOpenAgenda());
    },
  });

  on({
    predicate: (_action, now, before) => now.session.online && !before.session.online,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags(EVERY_READ));
      await Promise.all([dispatch(sendQueue()), dispatch(tellOfSignOuts())]);
    },
  });

  on({
    actionCreator: changeSaved,
    effect: async (_action, { dispatch }) => {
      await Promise.all([dispatch(refreshAccount()), dispatch(refreshOpenAgenda())]);
    },
  });

  on({
    actionCreator: actionConfirmed,
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(READS_OF_ACTIONS)),
  });

  on({
    actionCreator: accessDoubted,
    effect: (_action, { dispatch }) => dispatch(refreshAccount()),
  });
  on({ actionCreator: signedOut, effect: (_action, { dispatch }) => dispatch(forgetSignIn()) });

  return middleware as Middleware;
}
