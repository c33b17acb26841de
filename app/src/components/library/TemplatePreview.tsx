import type { Template, TemplateItem } from '@tikir/core/contract/library';
import { describeRecurrence } from '@tikir/core/tasks/describeRecurrence';
import type { Translate } from '@tikir/core/text/translate';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../../hooks/useStore';
import { themedStyles } from '../../theme/useTheme';
import { Badge } from '../common/Badge';
import { Caption } from '../common/Caption';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { MenuGroup } from '../common/MenuGroup';
import { Text } from '../common/Text';

function describeItem(t: Translate, item: TemplateItem): string {
  return [
    item.frequency === 'once' ? t('tasks.once') : describeRecurrence(t, item),
    item.noteRequired && t('instances.noteNeeded'),
    item.added && t('library.added'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function ItemMark({ item }: { item: TemplateItem }): ReactNode {
  if (item.added) return <Icon of={Check} tone="success" />;
  return <Icon of={item.frequency === 'once' ? Calendar : Repeat} />;
}

export function TemplatePreview({ template }: { template: Template }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { items, unassignedTaskIds } = template;
  return (
    <>
      <Row spread wrap>
        <Text variant="label">{t('library.taskCount', { count: items.length })}</Text>
        {unassignedTaskIds.length > 0 && (
          <Badge tone="warning" label={t('instances.needsPeople')} />
        )}
      </Row>
      <MenuGroup>
        {items.map((item) => (
          <View key={item.title} style={styles.item}>
            <Caption
              picture={<ItemMark item={item} />}
              title={item.title}
              help={describeItem(t, item)}
            />
          </View>
        ))}
      </MenuGroup>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  item: { paddingHorizontal: 16, paddingVertical: 12, backgroundColor: theme.card },
}));
