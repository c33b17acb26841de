import type { Recipient } from '@tikir/core/contract/announcements';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useWhen } from '../../hooks/useWhen';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

export function RecipientRow({ recipient }: { recipient: Recipient }): ReactNode {
  const when = useWhen();
  const { displayName, readAt } = recipient;
  return (
    <Card tone={readAt ? 'success' : 'neutral'}>
      <Caption
        picture={<Avatar name={displayName} />}
        title={displayName}
        help={readAt && when(readAt)}
      >
        {readAt && <Icon of={CheckCheck} tone="success" />}
      </Caption>
    </Card>
  );
}
