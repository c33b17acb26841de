import { useNavigation } from '@react-navigation/native';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { useEffect } from 'react';
import { useDevice } from '../contexts/device';
import { useWorkspace } from '../contexts/workspace';
import { openMessage } from '../links/openMessage';
import { showFailure } from '../services/notices';
import { answerAlert, switchForAlert } from '../store/alerts/answerAlert';
import { readNow } from '../store/state/clock';
import { useAppDispatch } from './useStore';

/** Acts on taps and buttons of notifications. Each workspace's tabs mount it anew. */
export function useAlertAnswers(): void {
  const dispatch = useAppDispatch();
  const { alerts } = useDevice();
  const navigation = useNavigation();
  const { workspace } = useWorkspace();

  useEffect(
    () =>
      alerts.onAnswer((answer) => {
        // The other workspace's tabs will then hear this answer again.
        if (dispatch(switchForAlert(answer))) return false;
        dispatch(answerAlert(answer)).then((outcome) => {
          // By the clock, since an app that has slept through the night has yet to hear of the new day.
          const today = workingDayAt(workspace, dispatch(readNow()));
          if (outcome !== 'notTheirs')
            openMessage(navigation, answer.subject, today, outcome === 'needsNote');
        }, showFailure);
        return true;
      }),
    [alerts, dispatch, navigation, workspace],
  );
}
