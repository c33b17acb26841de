import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';

export function FirstTask(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Card tone="primary">
      <Caption
        picture={<IconTile icon={ListChecks} />}
        title={t('tasks.first')}
        help={t('tasks.firstHelp')}
      />
      <Row wrap gap={8}>
        <Button
          label={t('tasks.add')}
          icon={Plus}
          fill
          onPress={() => navigation.navigate('NewTask')}
        />
        <Button
          label={t('library.title')}
          icon={Lightbulb}
          look="soft"
          fill
          onPress={() => navigation.navigate('Library')}
        />
      </Row>
      <Button
        label={t('lists.paste')}
        look="plain"
        onPress={() => navigation.navigate('NewList')}
      />
    </Card>
  );
}
