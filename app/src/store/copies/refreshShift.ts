import type { LatestShift } from '@tikir/core/contract/shifts';
import { callServer } from '../api/callServer';
import { cellsRead } from '../state/hours';
import { isNewer, shiftsRead } from '../state/shifts';
import type { Thunk } from '../state/types';

/** Stores one's own shifts and week, without undoing a tap that was confirmed while it was on its way. */
export function refreshShift(workspaceId: string): Thunk {
  return async (dispatch, getState) => {
    const before = getState().shifts[workspaceId];
    const { data } = await dispatch(
      callServer<LatestShift>({ url: '/shifts/latest', workspaceId }),
    );
    if (!data) return;

    dispatch(cellsRead({ workspaceId, cells: data.cells }));
    const stored = getState().shifts[workspaceId];
    if (stored === before || (data.shift && isNewer(data.shift, stored)))
      dispatch(shiftsRead({ workspaceId, ...data }));
  };
}
