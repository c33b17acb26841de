import type { DeliveryLogEntry } from '@tikir/core/contract/reminders';
import { explainDelivery } from '@tikir/core/reminders/explainDelivery';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

const MARKS = {
  good: { of: CircleCheck, tone: 'success' },
  bad: { of: CircleX, tone: 'danger' },
  neither: { of: CircleMinus, tone: 'neutral' },
} as const;

export function DeliveryCard({ entry }: { entry: DeliveryLogEntry }): ReactNode {
  const t = useT();
  const when = useWhen();
  const { member } = useWorkspace();
  const about = entry.kind === 'summary' ? t('reminders.summary') : entry.titles.join(', ');
  return (
    <Card tone={entry.silence ? 'neutral' : 'primary'}>
      <Caption title={entry.displayName} help={about}>
        <Text variant="quiet">{when(entry.dueAt)}</Text>
      </Caption>
      {explainDelivery(t, entry, when, member.id).map(({ channel, words, verdict }) => (
        <Row key={channel} gap={8}>
          <Icon {...MARKS[verdict]} size={16} />
          <Text variant="quiet">
            <Text variant="label">{channel}:</Text> {words}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
