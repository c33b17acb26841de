import { useNavigation } from '@react-navigation/native';
import type { Problem, UnownedTask } from '@tikir/core/contract/summary';
import { describeUnowned } from '@tikir/core/summary/summaryText';
import { describeAnswer } from '@tikir/core/tasks/describeReading';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { LinkCard } from '../common/LinkCard';

export function ProblemCard({ problem }: { problem: Problem }): ReactNode {
  const t = useT();
  const when = useWhen();
  const navigation = useNavigation();
  const { id, title, displayName, at, value } = problem;
  return (
    <LinkCard
      icon={TriangleAlert}
      tone="warning"
      title={`${title}: ${describeAnswer(t, problem)}`}
      help={[
        t(value === null ? 'instances.unable' : 'notes.outOfRange'),
        displayName,
        when(at),
      ].join(' · ')}
      lines={4}
      onPress={() => navigation.navigate('Task', { id })}
    />
  );
}

export function UnownedCard({ task, count = 1 }: { task: UnownedTask; count?: number }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const open = (): void => {
    if (task.why === 'nobodyOnShift') navigation.navigate('Schedule');
    else if (count > 1) navigation.navigate('EditList', { taskId: task.taskDefId });
    else navigation.navigate('EditTask', { id: task.taskDefId });
  };
  return (
    <LinkCard
      icon={UserX}
      tone="danger"
      title={count > 1 ? `${task.list}: ${t('lists.taskCount', { count })}` : task.title}
      help={[count === 1 && task.list, describeUnowned(t, task)].filter(Boolean).join(' · ')}
      lines={2}
      onPress={open}
    />
  );
}
