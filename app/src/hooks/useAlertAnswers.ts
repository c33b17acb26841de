import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../contexts/device';
import { openMessage } from '../links/openMessage';
import { showFailure } from '../services/notices';
import { answerAlert, switchForAlert } from '../store/alerts/answerAlert';
import { useAppDispatch } from './useStore';

/** Acts on taps and buttons of notifications. Each workspace's tabs mount it anew. */
export function useAlertAnswers(): void {
  const dispatch = useAppDispatch();
  const { alerts } = useDevice();
  const navigation = useNavigation();

  useEffect(
    () =>
      alerts.onAnswer((answer) => {
        // The other workspace's tabs will then hear this answer again.
        if (dispatch(switchForAlert(answer))) return false;
        dispatch(answerAlert(answer)).then((outcome) => {
          if (outcome !== 'notTheirs')
            openMessage(navigation, answer.subject, outcome === 'needsNote');
        }, showFailure);
        return true;
      }),
    [alerts, dispatch, navigation],
  );
}
