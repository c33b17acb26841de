import type { Task } from '@tikir/core/contract/tasks';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { useReorderTasksMutation } from '../../store/api/tasks';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';

interface Props {
  title: string;
  /** What trades places: single tasks, or whole lists. */
  groups: Task[][];
  place: number;
}

export function MoveArrows({ title, groups, place }: Props): ReactNode {
  const t = useT();
  const [reorder] = useReorderTasksMutation();
  const moveTo = (newPlace: number): void => {
    const moved = groups.filter((_group, at) => at !== place);
    moved.splice(newPlace, 0, groups[place] ?? []);
    reorder({ taskIds: moved.flat().map(({ id }) => id) })
      .unwrap()
      .catch(showFailure);
  };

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
        disabled={place === groups.length - 1}
        onPress={() => moveTo(place + 1)}
      />
    </Row>
  );
}
