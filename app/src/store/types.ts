import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import type { Device } from '../services/device/device';
import type { slices } from './slices';

export type RootState = ReturnType<typeof slices>;

/** What every thunk is given. */
export interface Tools {
  device: Device;
  client: AxiosInstance;
  locks: Record<'queue' | 'sending' | 'copies' | 'alerts', Mutex>;
  /** The parts of the state as they were last written to storage. */
  savedCopies: Map<string, unknown>;
}

export type Thunk<Result = Promise<void>> = ThunkAction<Result, RootState, Tools, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Tools, UnknownAction>;
