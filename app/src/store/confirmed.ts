import { createSlice } from '@reduxjs/toolkit';
import type { Instance } from '@tikir/core/contract/instances';
import { isTaskAction } from './queue/actions';
import { actionConfirmed } from './queue/slice';
import { signedOut } from './session';

/** The server's replies to this phone's task actions, by instance id. */
export type Confirmed = Record<string, Instance>;

const initialState: Confirmed = {};

/** A list that was read before a tick may arrive after it. The newer copy is the true one. */
export function newestOf(instance: Instance, confirmed: Confirmed): Instance {
  const reply = confirmed[instance.id];
  return reply && reply.version > instance.version ? reply : instance;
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
        confirmed[reply.id] = newestOf(reply, confirmed);
      }),
});
