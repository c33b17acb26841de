import { useNavigation } from '@react-navigation/native';
import { FOLLOW_UP_MINUTES } from '@tikir/core/contract/tasks';
import BellOff from 'lucide-react-native/icons/bell-off';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useTelegramStatusQuery } from '../../store/api/telegram';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { ChoiceField } from '../fields/ChoiceField';
import type { AssignmentValues } from './taskValues';

export function FollowUpField(binding: Binding<AssignmentValues['followUpMin']>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const isPushed = useAppSelector(({ account }) => account.details?.push === 'registered');
  const telegram = useTelegramStatusQuery(undefined, { skip: !binding.value }).currentData?.state;
  const options = [
    { value: null, label: t('tasks.noFollowUp') },
    ...FOLLOW_UP_MINUTES.map((minutes) => ({
      value: minutes,
      label: t('tasks.followUpAfter', { minutes }),
    })),
  ];

  return (
    <Column gap={8}>
      <ChoiceField<typeof binding.value>
        label={t('tasks.followUp')}
        options={options}
        {...binding}
      />
      {telegram && telegram !== 'linked' && !isPushed && (
        <Banner tone="warning" icon={BellOff} text={t('tasks.followUpOnlyInApp')}>
          {telegram !== 'unavailable' && (
            <Button
              label={t('telegram.setUp')}
              icon={Send}
              look="soft"
              onPress={() => navigation.navigate('Telegram')}
            />
          )}
        </Banner>
      )}
    </Column>
  );
}
