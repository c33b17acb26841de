import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../contexts/device';
import { api } from '../store/api/api';
import { catchUp } from '../store/catchUp';
import { saveCopies } from '../store/copies/copies';
import { checkForNews } from '../store/copies/refresh';
import { sendQueue } from '../store/queue/sendQueue';
import { keepTime } from '../store/state/clock';
import { useAppDispatch, useAppSelector } from './useStore';

const LONGEST_BACK_OFF_MS = 60_000;

/** Sends the queue and refreshes the stored lists whenever that may be worth doing. */
export function useKeepFresh(): void {
  const dispatch = useAppDispatch();
  const { serverUrl, pollMs } = useDevice();
  const signIn = useAppSelector(({ session }) => session.signIn);
  const stalls = useAppSelector(({ queue }) => queue.stalls);

  useEffect(() => {
    void dispatch(catchUp());
    const subscription = AppState.addEventListener('change', (state) => {
      const isInFront = state === 'active';
      dispatch(isInFront ? api.internalActions.onFocus() : api.internalActions.onFocusLost());
      if (isInFront) void dispatch(catchUp());
    });
    return () => subscription.remove();
  }, [dispatch, signIn]);

  useEffect(() => {
    // Left alone, NetInfo would test the connection against a third party's address.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityTest: (reply) => Promise.resolve(reply.ok),
    });
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected) void dispatch(sendQueue());
    });
  }, [dispatch, serverUrl]);

  useEffect(() => {
    // With nothing stalled, this finds what another browser tab left unsent when it was closed.
    const everyMs = stalls === 0 ? pollMs : Math.min(500 * 2 ** stalls, LONGEST_BACK_OFF_MS);
    const timer = setInterval(() => void dispatch(sendQueue()), everyMs);
    return () => clearInterval(timer);
  }, [dispatch, pollMs, stalls]);

  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState === 'background') return;
      dispatch(keepTime());
      void dispatch(checkForNews());
      // Writes nothing, unless an earlier write failed.
      void dispatch(saveCopies());
    }, pollMs);
    return () => clearInterval(timer);
  }, [dispatch, pollMs]);
}
