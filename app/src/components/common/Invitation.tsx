import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Button } from './Button';
import { Caption } from './Caption';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Layout';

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
