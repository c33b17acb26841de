import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { forgetSignIn } from './accounts/signIn';
import { tellOfSignOuts } from './accounts/signOut';
import { api, changeSaved, EVERY_READ, READS_OF_ACTIONS } from './api/api';
import { saveCopies } from './copies/copies';
import { refreshAccount, refreshOpenAgenda } from './copies/refresh';
import { sendQueue } from './queue/sendQueue';
import { accessDoubted } from './state/account';
import { actionConfirmed } from './state/queue';
import { selectWorkspaceId } from './state/selectors';
import { signedOut } from './state/session';
import { COPIED_SLICES } from './state/slices';
import type { AppDispatch, RootState } from './state/types';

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
