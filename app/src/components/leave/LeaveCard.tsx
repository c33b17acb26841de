import type { Leave, LeaveState, LeaveType } from '@tikir/core/contract/leave';
import { describeLength } from '@tikir/core/leave/wording';
import { formatDays } from '@tikir/core/text/formatDays';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import User from 'lucide-react-native/icons/user';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import type { Tone } from '../../theme/themes';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

const TYPE_ICONS: Record<LeaveType, LucideIcon> = {
  annual: TreePalm,
  sick: Thermometer,
  personal: User,
};

const STATE_LOOKS: Record<LeaveState, { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: CircleCheck, tone: 'success' },
  declined: { icon: CircleX, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

interface Props extends PropsWithChildren {
  leave: Leave;
  /** Leads with whose request it is, as a manager's list does. */
  withName?: boolean;
}

/** One request. Its children are the buttons that act on it. */
export function LeaveCard({ leave, withName, children }: Props): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  const { icon, tone } = STATE_LOOKS[leave.state];
  const days = formatDays(t, leave, today);
  const kind = `${t(`leave.${leave.type}`)} · ${describeLength(t, leave)}`;

  return (
    <Card tone={tone}>
      {withName ? (
        <Caption
          picture={<Avatar name={leave.displayName} />}
          title={leave.displayName}
          help={kind}
        />
      ) : (
        <Caption
          picture={<IconTile icon={TYPE_ICONS[leave.type]} tone="away" />}
          title={days}
          help={kind}
        />
      )}
      <Row spread wrap gap={8}>
        {withName && <Text variant="row">{days}</Text>}
        <Row gap={6}>
          <Icon of={icon} tone={tone} size={16} />
          <Text variant="label" tone={tone}>
            {t(`leave.${leave.state}`)}
          </Text>
        </Row>
      </Row>
      {leave.declineReason && <Text>{t('leave.because', { reason: leave.declineReason })}</Text>}
      {leave.note && <Text variant="quiet">“{leave.note}”</Text>}
      {children}
    </Card>
  );
}
