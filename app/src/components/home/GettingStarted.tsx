import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../services/api/members';
import { useTasksQuery } from '../../services/api/tasks';
import { FirstTask } from '../tasks/FirstTask';
import { Invitation } from './Invitation';

/** Leads a new owner through the two things without which nothing else happens. */
export function GettingStarted(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const hasNoTasks = useTasksQuery().currentData?.items.length === 0;
  const isAlone = useMembersQuery().currentData?.items.length === 1;
  return (
    <>
      {hasNoTasks && <FirstTask />}
      {isAlone && (
        <Invitation
          icon={UserPlus}
          title={t('home.firstPerson')}
          help={t('home.firstPersonHelp')}
          acceptLabel={t('team.add')}
          onAccept={() => navigation.navigate('NewPerson')}
        />
      )}
    </>
  );
}
