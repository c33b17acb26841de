import { useNavigation } from '@react-navigation/native';
import type { DayOverview } from '@tikir/core/contract/summary';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Invitation } from '../common/Invitation';
import { FirstTask } from '../tasks/FirstTask';

/** Leads a new owner through the two things without which nothing else happens. */
export function GettingStarted({
  hasTasks,
  hasPeople,
}: Pick<DayOverview, 'hasTasks' | 'hasPeople'>): ReactNode {
  const t = useT();
  const navigation = useNavigation();

  return (
    <>
      {!hasTasks && <FirstTask />}
      {!hasPeople && (
        <Invitation
          icon={UserPlus}
          title={t('home.firstPerson')}
          help={t('home.firstPersonHelp')}
          acceptLabel={t('members.add')}
          onAccept={() => navigation.navigate('NewMember')}
        />
      )}
    </>
  );
}
