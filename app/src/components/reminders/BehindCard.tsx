import { useNavigation } from '@react-navigation/native';
import type { Summary } from '@tikir/core/contract/reminders';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../hooks/useStore';
import { useReachQuery, useRemindNowMutation } from '../../services/api/reminders';
import { showFailure, showNotice } from '../../services/notices';
import { TOUCH_SIZE } from '../../theme/themes';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** One person with open tasks. */
export function BehindCard({
  memberId,
  displayName: name,
  open,
}: Summary['people'][number]): ReactNode {
  const t = useT();
  const navigation = useNavigation();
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
      <Touchable
        onPress={() => navigation.navigate('Person', { id: memberId })}
        style={styles.person}
      >
        <Caption
          picture={<Avatar name={name} />}
          title={name}
          help={t('reminders.openCount', { count: open.length })}
        >
          <Icon of={ChevronRight} />
        </Caption>
      </Touchable>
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

const styles = StyleSheet.create({ person: { minHeight: TOUCH_SIZE, justifyContent: 'center' } });
