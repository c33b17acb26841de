import type { Summary } from '@tikir/core/contract/reminders';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useReachQuery, useRemindNowMutation } from '../../services/api/reminders';
import { showFailure, showNotice } from '../../services/notices';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** One person with open tasks. */
export function BehindCard({
  memberId,
  displayName: name,
  open,
}: Summary['people'][number]): ReactNode {
  const t = useT();
  const [remindNow, { isLoading }] = useRemindNowMutation();
  const reach = useReachQuery(undefined, {
    refetchOnMountOrArgChange: false,
  }).currentData?.items.find((person) => person.memberId === memberId);
  // A phone that rings by itself can't be made to ring now, and the manager should know that.
  const outcome =
    reach?.push || reach?.telegram ? 'reminders.remindedNow' : 'reminders.remindedInApp';

  const remind = (): void => {
    remindNow({ memberId })
      .unwrap()
      .then(() => showNotice({ text: t(outcome, { name }) }), showFailure);
  };
  return (
    <Card tone="primary">
      <Caption
        picture={<Avatar name={name} />}
        title={name}
        help={t('reminders.openCount', { count: open.length })}
      />
      <Text>{open.map(({ title }) => `• ${title}`).join('\n')}</Text>
      <Button
        label={t('reminders.remindNow')}
        spokenLabel={`${t('reminders.remindNow')}: ${name}`}
        icon={BellRing}
        look="soft"
        busy={isLoading}
        onPress={remind}
      />
    </Card>
  );
}
