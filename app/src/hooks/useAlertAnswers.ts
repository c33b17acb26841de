import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { openMessage } from '../navigation/openMessage';
import { systemAlerts } from '../services/device/systemAlerts';
import { showFailure } from '../services/notices';
import { answerAlert, switchForAlert } from '../store/alerts/answerAlert';
import { useAppDispatch } from './useStore';

/** Acts on taps and buttons of notifications. Each workspace's tabs mount it anew. */
export function useAlertAnswers(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(
    () =>
      systemAlerts.onAnswer((answer) => {
        // The other workspace's tabs will then hear this answer again.
        if (dispatch(switchForAlert(answer))) return false;
        dispatch(answerAlert(answer)).then((outcome) => {
          if (outcome !== 'notTheirs')
            openMessage(navigation, answer.subject, outcome === 'needsNote');
        }, showFailure);
        return true;
      }),
    [dispatch, navigation],
  );
}
