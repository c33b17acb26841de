import type { ClockTapKind } from '@tikir/core/contract/shifts';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useWorkspace } from '../contexts/workspace';
import { showFailure } from '../services/notices';
import { enqueue } from '../store/queue/enqueue';
import { useAppDispatch } from './useStore';

interface Clock {
  tap: (kind: ClockTapKind) => void;
  /** True until the tap is stored, and so shown. */
  saving: boolean;
}

export function useTapClock(): Clock {
  const dispatch = useAppDispatch();
  const { member } = useWorkspace();
  const [saving, setSaving] = useState(false);

  const tap = (kind: ClockTapKind): void => {
    setSaving(true);
    void dispatch(enqueue(member, { kind }))
      .then(() => void impactAsync(ImpactFeedbackStyle.Medium), showFailure)
      .then(() => setSaving(false));
  };
  return { tap, saving };
}
