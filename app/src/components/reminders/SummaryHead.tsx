import { useNavigation } from '@react-navigation/native';
import type { Summary } from '@tikir/core/contract/reminders';
import { summaryHeadline } from '@tikir/core/reminders/wording';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { MenuGroup } from '../common/MenuGroup';
import { Section } from '../common/Section';
import { DeliveryLogRow } from './DeliveryLogRow';

/** What stands above the people: the tasks that need the manager, and the totals. */
export function SummaryHead({ summary }: { summary: Summary }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <>
      <MenuGroup>
        <DeliveryLogRow />
      </MenuGroup>
      {summary.uncovered.length > 0 && (
        <Card tone="danger">
          <Caption title={t('messages.uncovered')} help={summary.uncovered.join('\n')} />
        </Card>
      )}
      {summary.unable.map(({ id, title, displayName: name, note }) => (
        <Card key={id} tone="warning" onPress={() => navigation.navigate('Task', { id })}>
          <Caption title={title} help={t('tasks.unableBy', { name, reason: note ?? '' })} />
        </Card>
      ))}
      <Section title={summaryHeadline(t, summary)} />
    </>
  );
}
