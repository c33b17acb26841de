import { combineSlices, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import type { Device } from '../services/device/device';
import { api } from './api/api';
import { createClient } from './api/callServer';
import { restored } from './copies/copies';
import { createReactions } from './reactions';
import { SLICES } from './state/slices';
import type { AppDispatch, RootState, Tools } from './state/types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const slices = combineSlices(api, ...SLICES);

const reducer: Reducer<ReturnType<typeof slices>> = (state, action) =>
  restored.match(action) ? { ...slices(state, action), ...action.payload } : slices(state, action);

export function createStore(device: Device): AppStore {
  const tools: Tools = {
    device,
    client: createClient(device.serverUrl),
    locks: { queue: new Mutex(), sending: new Mutex(), copies: new Mutex(), alerts: new Mutex() },
    savedCopies: new Map(),
    accountReads: { begun: 0, kept: 0 },
  };
  // The two checks walk the whole state on each action, which a long list makes slow.
  const options = {
    thunk: { extraArgument: tools },
    immutableCheck: false,
    serializableCheck: false,
  };
  return configureStore({
    reducer,
    middleware: (defaults) => defaults(options).concat(api.middleware, createReactions()),
  });
}
