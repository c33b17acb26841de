import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWorkspace } from '../contexts/workspace';
import { selectRefused } from '../store/queue/slice';
import { selectOwnShift, type OwnShift } from '../store/shifts/overlay';
import { refreshShift } from '../store/shifts/refreshShift';
import { useAppDispatch, useAppSelector } from './useStore';

/** The signed-in person's latest shift. It comes from the stored copy, so it needs no network. */
export function useOwnShift(): OwnShift {
  const dispatch = useAppDispatch();
  const workspaceId = useWorkspace().workspace.id;
  const isInView = useIsFocused();
  const minute = useAppSelector(({ session }) => session.minute);
  const refusals = useAppSelector((state) => selectRefused(state).length);

  // Another device or a manager may change the shift at any minute. A refused tap suggests one has.
  useEffect(() => {
    if (isInView) void dispatch(refreshShift(workspaceId));
  }, [dispatch, workspaceId, isInView, minute, refusals]);

  return useAppSelector(selectOwnShift);
}
