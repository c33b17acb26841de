import { useEffect } from 'react';
import { selectClockErrorMin } from '../store/alerts/localAlert';
import { registerForPush } from '../store/alerts/permission';
import { replan } from '../store/alerts/replan';
import { selectMemberships, selectWaiting } from '../store/state/selectors';
import { useAppDispatch, useAppSelector, useT } from './useStore';

/** Replans the phone's alerts after each refresh, tick and undo, and registers it for pushes. */
export function useKeepAlertsPlanned(): void {
  const dispatch = useAppDispatch();
  const t = useT();
  const agendas = useAppSelector((state) => state.agendas);
  const waiting = useAppSelector(selectWaiting);
  const clockErrorMin = useAppSelector(selectClockErrorMin);
  const online = useAppSelector(({ session }) => session.online);
  const isAllowed = useAppSelector(({ alerts }) => alerts.permission === 'granted');
  const push = useAppSelector(({ account }) => account.details?.push);
  const workspaceCount = useAppSelector((state) => selectMemberships(state).length);

  useEffect(() => {
    void dispatch(replan());
  }, [dispatch, agendas, waiting, t, clockErrorMin, online, isAllowed, push]);

  // On every launch, because a token can change, and for each new workspace's membership.
  const canBePushed = isAllowed && (push === 'available' || push === 'registered');
  useEffect(() => {
    if (canBePushed) void dispatch(registerForPush());
  }, [dispatch, canBePushed, workspaceCount]);
}
