import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import type { QueuedAction } from './actions';

interface Queue {
  /** Everyone's who has used this phone, oldest first. */
  actions: QueuedAction[];
  /** How many attempts in a row have got nowhere. */
  stalls: number;
  /** Whether every action that lay in storage at launch has been read. */
  isLoaded: boolean;
}

const initialState: Queue = { actions: [], stalls: 0, isLoaded: false };

function without(actions: QueuedAction[], { id }: QueuedAction): QueuedAction[] {
  return actions.filter((action) => action.id !== id);
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    /** Adds each action, or replaces the one with its id. */
    actionsStored(queue, { payload }: PayloadAction<QueuedAction[]>) {
      const others = payload.reduce(without, queue.actions);
      queue.actions = [...others, ...payload].sort((a, b) => a.order - b.order);
    },
    actionConfirmed(queue, { payload }: PayloadAction<{ action: QueuedAction; reply: unknown }>) {
      queue.actions = without(queue.actions, payload.action);
      queue.stalls = 0;
    },
    actionDropped(queue, { payload }: PayloadAction<QueuedAction>) {
      queue.actions = without(queue.actions, payload);
    },
    queueLoaded(queue) {
      queue.isLoaded = true;
    },
    sendingStalled(queue) {
      queue.stalls += 1;
    },
    sendingFinished(queue) {
      queue.stalls = 0;
    },
  },
});

export const {
  actionsStored,
  actionConfirmed,
  actionDropped,
  queueLoaded,
  sendingStalled,
  sendingFinished,
} = queueSlice.actions;

// Nobody sees or sends what another person left on the phone.
const selectOwn = createSelector(
  [(state: RootState) => state.queue.actions, (state: RootState) => state.session.signIn],
  (actions, signIn) => actions.filter((action) => action.userId === signIn?.userId),
);

export const selectWaiting = createSelector([selectOwn], (actions) =>
  actions.filter((action) => !action.refusal),
);

export const selectRefused = createSelector([selectOwn], (actions) =>
  actions.filter((action) => action.refusal),
);
