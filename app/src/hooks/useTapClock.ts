import type { ClockTapKind } from '@tikir/core/contract/shifts';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useWorkspace } from '../contexts/workspace';
import { showFailure } from '../services/notices';
import { enqueue } from '../store/queue/enqueue';
import { useAppDispatch } from './useStore';

const DOUBLE_TAP_MS = 600;

interface Clock {
  tap: (kind: ClockTapKind) => void;
  /** True just after a tap, when a double tap's second half would land on the next button. */
  resting: boolean;
}

export function useTapClock(): Clock {
  const dispatch = useAppDispatch();
  const { member } = useWorkspace();
  const [resting, setResting] = useState(false);

  const tap = (kind: ClockTapKind): void => {
    setResting(true);
    void dispatch(enqueue(member, { kind }))
      .then(() => void impactAsync(ImpactFeedbackStyle.Medium), showFailure)
      .then(() => setTimeout(() => setResting(false), DOUBLE_TAP_MS));
  };
  return { tap, resting };
}
