import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';

interface Props {
  icon: LucideIcon;
  title: string;
  help: string;
  acceptLabel: string;
  onAccept: () => void;
  onPutOff?: () => void;
}

export function Invitation({
  icon,
  title,
  help,
  acceptLabel,
  onAccept,
  onPutOff,
}: Props): ReactNode {
  const t = useT();
  return (
    <Card tone="primary">
      <Caption picture={<IconTile icon={icon} />} title={title} help={help} />
      <Row wrap gap={8}>
        {onPutOff && (
          <Button
            label={t('reminders.notNow')}
            look="plain"
            tone="neutral"
            fill
            onPress={onPutOff}
          />
        )}
        <Button label={acceptLabel} look="soft" fill onPress={onAccept} />
      </Row>
    </Card>
  );
}
