import { useNavigation } from '@react-navigation/native';
import type { Task } from '@tikir/core/contract/tasks';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { MoveArrows } from './MoveArrows';

interface Props {
  list: [Task, ...Task[]];
  lists: Task[][];
  isReordering: boolean;
}

/** A list's name, and the way to change or move all of its tasks at once. */
export function ListHeading({ list, lists, isReordering }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [first] = list;
  const name = first.list ?? t('instances.noList');

  if (isReordering) {
    return (
      <Row spread>
        <Text variant="section">{name}</Text>
        <MoveArrows title={name} groups={lists} place={lists.indexOf(list)} />
      </Row>
    );
  }
  const edit = (): void => navigation.navigate('EditList', { taskId: first.id });
  return (
    <Section
      title={name}
      link={{
        label: t('lists.editList'),
        spokenLabel: t('lists.editNamed', { list: name }),
        onPress: edit,
      }}
    />
  );
}
