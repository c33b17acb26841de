import { describeAnswer, formatReading } from '@tikir/core/tasks/describeReading';
import type { Translate } from '@tikir/core/text/translate';
import type { ReactNode } from 'react';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { showFailure } from '../../services/notices';
import { retryAction } from '../../store/queue/enqueue';
import {
  describeAction,
  describeRefusal,
  isTaskAction,
  type QueuedAction,
} from '../../store/state/queuedActions';
import { dropAction } from '../../store/storage/storedQueue';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

/** Words that came after their day had ended can still join its history. Trying again never helps them. */
function asReply(t: Translate, action: QueuedAction): QueuedAction | null {
  if (!isTaskAction(action) || action.refusalCode !== 'period_ended') return null;
  const { value, unit = '' } = action;
  const reading = typeof value === 'number' && formatReading(t, value, { unit });
  const note = [reading, action.note].filter(Boolean).join(' · ');
  return note ? { ...action, kind: 'reply', note, value: null } : null;
}

export function RefusedCard({ action }: { action: QueuedAction }): ReactNode {
  const t = useT();
  const when = useWhen();
  const dispatch = useAppDispatch();
  const words =
    isTaskAction(action) &&
    describeAnswer(t, { note: action.note, value: action.value ?? null, reading: null });
  const reply = asReply(t, action);
  return (
    <Card tone="danger">
      <Caption title={describeAction(t, action)} help={when(action.at)} />
      {words ? <Text selectable>{words}</Text> : null}
      <Text tone="danger">{describeRefusal(t, action)}</Text>
      <Row wrap gap={8}>
        <Button
          label={t('queue.dismiss')}
          look="soft"
          tone="neutral"
          fill
          onPress={() => dispatch(dropAction(action)).catch(showFailure)}
        />
        <Button
          label={t(reply ? 'queue.sendAsReply' : 'common.tryAgain')}
          look="soft"
          fill
          onPress={() => dispatch(retryAction(reply ?? action)).catch(showFailure)}
        />
      </Row>
    </Card>
  );
}
