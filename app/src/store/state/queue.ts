import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedAction } from './queuedActions';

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
