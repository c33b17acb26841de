import { createSlice } from '@reduxjs/toolkit';
import type { Instance } from '@tikir/core/contract/instances';
import { actionConfirmed } from './queue';
import { isTaskAction } from './queuedActions';
import { signedOut } from './session';

/** The server's replies to this phone's task actions, by instance id. */
const initialState: Record<string, Instance> = {};

/** A list that was read before a tick may arrive after it. The newer copy is the true one. */
export function newerOf(instance: Instance, otherCopy: Instance | undefined): Instance {
  return otherCopy && otherCopy.version > instance.version ? otherCopy : instance;
}

export const confirmedSlice = createSlice({
  name: 'confirmed',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(actionConfirmed, (confirmed, { payload }) => {
        if (!isTaskAction(payload.action)) return;
        const reply = payload.reply as Instance;
        confirmed[reply.id] = newerOf(reply, confirmed[reply.id]);
      }),
});
