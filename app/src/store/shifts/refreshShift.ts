import type { LatestShift } from '@tikir/core/contract/shifts';
import { callServer } from '../../services/api/callServer';
import type { Thunk } from '../types';
import { isNewer, shiftRead } from './slice';

/** Stores the latest shift, without undoing a tap that was confirmed while it was on its way. */
export function refreshShift(workspaceId: string): Thunk {
  return async (dispatch, getState) => {
    const before = getState().shifts[workspaceId];
    const { data } = await dispatch(
      callServer<LatestShift>({ url: '/shifts/latest', workspaceId }),
    );
    const stored = getState().shifts[workspaceId];
    if (data?.shift && (stored === before || isNewer(data.shift, stored)))
      dispatch(shiftRead(data.shift));
  };
}
