import { useNavigation } from '@react-navigation/native';
import { summaryHeadline } from '@tikir/core/reminders/wording';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useLive } from '../../hooks/useLive';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useSummaryQuery } from '../../services/api/reminders';
import { Badge } from '../common/Badge';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

const MOST_PEOPLE = 5;

/** The summary in short, for the manager's Home. */
export function OpenTasksCard(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { currentData: summary, refetch } = useSummaryQuery(undefined, useLive());
  useRefetchOnReturn(refetch);
  if (!summary || summary.dueCount === 0) return null;

  const { people } = summary;
  const tone = people.length > 0 ? 'primary' : 'success';
  return (
    <Card tone={tone} onPress={() => navigation.navigate('Summary')}>
      <Caption
        picture={<IconTile icon={ListChecks} tone={tone} />}
        title={t('home.openTasks')}
        help={summaryHeadline(t, summary)}
      >
        <Icon of={ChevronRight} />
      </Caption>
      {people.slice(0, MOST_PEOPLE).map(({ memberId, displayName, open }) => (
        <Row key={memberId} spread>
          <Text>{displayName}</Text>
          <Badge tone="primary" label={t('reminders.openCount', { count: open.length })} />
        </Row>
      ))}
      {people.length > MOST_PEOPLE && (
        <Text variant="quiet">{t('common.more', { count: people.length - MOST_PEOPLE })}</Text>
      )}
    </Card>
  );
}
