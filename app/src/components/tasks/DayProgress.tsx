import { isAnswered } from '@tikir/core/tasks/outcome';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { dueLines } from './arrange';
import type { TaskLine } from './lines';

/** How far the day has got. It keeps its size when the last task is done, so that no row moves. */
export function DayProgress({ lines }: { lines: TaskLine[] }): ReactNode {
  const t = useT();
  const open = useWorkspace();
  const due = dueLines(lines, open).map(({ instance }) => instance);
  if (due.length === 0) return null;

  const counts = { done: due.filter(({ state }) => state === 'done').length, total: due.length };
  const isOver = due.every(isAnswered);
  const isAllDone = counts.done === counts.total;
  const picture = isAllDone ? (
    <Animated.View entering={ZoomIn}>
      <IconTile icon={PartyPopper} tone="success" />
    </Animated.View>
  ) : (
    <IconTile icon={Sun} />
  );
  return (
    <Card>
      <Caption
        picture={picture}
        title={t('tasks.progress', counts)}
        help={isOver ? t('tasks.allDone') : formatDayWithWeekday(t, open.today)}
      />
      <ProgressBar label={t('common.today')} tone={isAllDone ? 'success' : 'primary'} {...counts} />
    </Card>
  );
}
