import { nanoid } from '@reduxjs/toolkit';
import type { Member } from '@tikir/core/contract/members';
import { readNow } from '../state/clock';
import type { Intent, QueuedAction } from '../state/queuedActions';
import type { Thunk } from '../state/types';
import { storeAction } from '../storage/storedQueue';
import { sendQueue } from './sendQueue';

/**
 * Queues something that the member did, and starts sending. It resolves once the action is stored.
 * Give an `id` where the same deed may be reported twice.
 */
export function enqueue({ userId, workspaceId }: Member, intent: Intent, id = nanoid()): Thunk {
  return async (dispatch, getState, { device, locks }) => {
    const made = { id, userId, workspaceId, deviceTime: device.now(), at: dispatch(readNow()) };
    await locks.queue.runExclusive(() => {
      // By the clock, so that two tabs agree, but always last, because a clock can be set back.
      const last = getState().queue.actions.at(-1)?.order ?? 0;
      const order = Math.max(Date.parse(made.deviceTime), last + 1);
      return dispatch(storeAction({ version: 1, ...made, order, refusal: null, ...intent }));
    });
    void dispatch(sendQueue());
  };
}

export function retryAction(action: QueuedAction): Thunk {
  return async (dispatch) => {
    await dispatch(storeAction({ ...action, refusal: null }));
    await dispatch(sendQueue());
  };
}
