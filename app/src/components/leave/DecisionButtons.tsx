import type { Leave } from '@tikir/core/contract/leave';
import { formatDays } from '@tikir/core/text/formatDays';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { useApproveLeaveMutation } from '../../store/api/leave';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

interface Props {
  leave: Leave;
  onApproved: (approved: Leave) => void;
  /** Declining and taking back both start by asking why. */
  onAskReason: () => void;
}

export function DecisionButtons({ leave, onApproved, onAskReason }: Props): ReactNode {
  const t = useT();
  const [approve, { isLoading }] = useApproveLeaveMutation();
  const which = `${leave.displayName}, ${formatDays(t, leave)}`;
  if (leave.state === 'approved') {
    return (
      <Button
        look="soft"
        tone="neutral"
        label={t('leave.takeBack')}
        spokenLabel={`${t('leave.takeBack')}: ${which}`}
        onPress={onAskReason}
      />
    );
  }
  if (leave.state !== 'pending') return null;

  return (
    <Row wrap gap={8}>
      <Button
        fill
        look="soft"
        tone="success"
        icon={Check}
        label={t('leave.approve')}
        spokenLabel={`${t('leave.approve')}: ${which}`}
        busy={isLoading}
        onPress={() => approve(leave.id).unwrap().then(onApproved, showFailure)}
      />
      <Button
        fill
        look="soft"
        tone="danger"
        icon={X}
        label={t('leave.decline')}
        spokenLabel={`${t('leave.decline')}: ${which}`}
        disabled={isLoading}
        onPress={onAskReason}
      />
    </Row>
  );
}
