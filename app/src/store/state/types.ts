import type { combineSlices, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import type { Device } from '../../services/device/device';
import type { SLICES } from './slices';

/** All but the API's cache, which only its own hooks read. */
export type RootState = ReturnType<ReturnType<typeof combineSlices<[...typeof SLICES]>>>;

/** What every thunk is given. */
export interface Tools {
  device: Device;
  client: AxiosInstance;
  locks: Record<'queue' | 'sending' | 'copies' | 'alerts', Mutex>;
  /** The parts of the state as they were last written to storage. */
  savedCopies: Map<string, unknown>;
  /** The account has no version, so its reads are numbered: the last one begun, and the last one kept. */
  accountReads: { begun: number; kept: number };
}

export type Thunk<Result = Promise<void>> = ThunkAction<Result, RootState, Tools, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Tools, UnknownAction>;
