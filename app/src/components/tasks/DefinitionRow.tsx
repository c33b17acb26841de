import { useNavigation } from '@react-navigation/native';
import type { Member } from '@tikir/core/contract/members';
import type { Task } from '@tikir/core/contract/tasks';
import { describeRecurrence } from '@tikir/core/tasks/describeRecurrence';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Badge } from '../common/Badge';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { assigneesOf, namesOf } from './assignees';
import { MoveArrows } from './MoveArrows';

interface Props {
  task: Task;
  /** The tasks of its list, in order. */
  list: Task[];
  members: Member[];
  isReordering: boolean;
}

export function DefinitionRow({ task, list, members, isReordering }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const people = assigneesOf(task, members);
  const reminder = task.reminderTime && t('instances.reminderAt', { time: task.reminderTime });
  const help = [
    describeRecurrence(t, task),
    task.audience === 'people' ? namesOf(t, people, 2) : t(`tasks.${task.audience}`),
    reminder,
  ]
    .filter(Boolean)
    .join(' · ');
  const edit = (): void => navigation.navigate('EditTask', { id: task.id });
  return (
    <Card
      tone={people.length > 0 ? undefined : 'warning'}
      onPress={isReordering ? undefined : edit}
    >
      <Caption title={task.title} help={help}>
        {isReordering ? (
          <MoveArrows
            title={task.title}
            groups={list.map((one) => [one])}
            place={list.indexOf(task)}
          />
        ) : (
          <Icon of={Pencil} size={18} />
        )}
      </Caption>
      {people.length === 0 && (
        <Row>
          <Badge tone="warning" label={t('instances.needsPeople')} />
        </Row>
      )}
    </Card>
  );
}
