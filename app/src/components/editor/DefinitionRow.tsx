import { useNavigation } from '@react-navigation/native';
import type { Member } from '@tikir/core/contract/members';
import type { Task } from '@tikir/core/contract/tasks';
import { describeRecurrence } from '@tikir/core/tasks/describeRecurrence';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useReorderTasksMutation } from '../../services/api/tasks';
import { showFailure } from '../../services/notices';
import { Badge } from '../common/Badge';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { assigneesOf, namesOf } from './assignees';

interface Props {
  task: Task;
  /** The tasks of its list, in order. */
  list: Task[];
  members: Member[];
  isReordering: boolean;
}

function Arrows({ task, list }: Pick<Props, 'task' | 'list'>): ReactNode {
  const t = useT();
  const [reorder] = useReorderTasksMutation();
  const place = list.indexOf(task);
  const moveTo = (newPlace: number): void => {
    const taskIds = list.map(({ id }) => id).filter((id) => id !== task.id);
    taskIds.splice(newPlace, 0, task.id);
    reorder({ taskIds }).unwrap().catch(showFailure);
  };
  const { title } = task;
  return (
    <Row gap={0}>
      <IconButton
        icon={ArrowUp}
        label={t('tasks.moveUp', { title })}
        disabled={place === 0}
        onPress={() => moveTo(place - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('tasks.moveDown', { title })}
        disabled={place === list.length - 1}
        onPress={() => moveTo(place + 1)}
      />
    </Row>
  );
}

export function DefinitionRow({ task, list, members, isReordering }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const people = assigneesOf(task, members);
  const reminder = task.reminderTime && t('tasks.reminderAt', { time: task.reminderTime });
  const help = [describeRecurrence(t, task), namesOf(t, people, 2), reminder]
    .filter(Boolean)
    .join(' · ');
  const edit = (): void => navigation.navigate('EditTask', { id: task.id });
  return (
    <Card
      tone={people.length > 0 ? 'primary' : 'warning'}
      onPress={isReordering ? undefined : edit}
    >
      <Caption title={task.title} help={help}>
        {isReordering ? <Arrows task={task} list={list} /> : <Icon of={Pencil} size={18} />}
      </Caption>
      {people.length === 0 && (
        <Row>
          <Badge tone="warning" label={t('tasks.needsPeople')} />
        </Row>
      )}
    </Card>
  );
}
