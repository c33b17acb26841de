import { StackActions, useNavigation } from '@react-navigation/native';
import type { Instance } from '@tikir/core/contract/instances';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import { useCallback, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { TaskLine } from '../../hooks/taskLines';
import { useLinesOf } from '../../hooks/useLinesOf';
import { useT } from '../../hooks/useStore';
import { Section } from '../common/Section';
import { TaskRow } from './TaskRow';

interface Props {
  instances: Instance[];
  openSheet: (line: TaskLine) => void;
}

/** One person's last days, weeks or months of a task. */
export function EarlierPeriods({ instances, openSheet }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const linesOf = useLinesOf();
  const { isManager } = useWorkspace();
  // A manager's tick of a shared task must ask who did it, and only that day's page knows who had it.
  const open = useCallback(
    (line: TaskLine) =>
      isManager && line.instance.completion === 'anyone'
        ? navigation.dispatch(StackActions.push('Task', { id: line.instance.id }))
        : openSheet(line),
    [isManager, navigation, openSheet],
  );
  if (instances.length === 0) return null;

  return (
    <Section title={t('instances.earlier')}>
      {instances
        .flatMap((instance) => linesOf([instance]))
        .map((line) => (
          <TaskRow
            key={line.key}
            line={line}
            heading={formatDayWithWeekday(t, line.instance.dueDate)}
            onOpen={open}
            hideNames
          />
        ))}
    </Section>
  );
}
