import { useNavigation } from '@react-navigation/native';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { Waiting } from '../../components/common/Waiting';
import { Screen } from '../../components/frames/Screen';
import { TaskHistory } from '../../components/tasks/TaskHistory';
import { TaskRow } from '../../components/tasks/TaskRow';
import { useNoteSheet } from '../../components/tasks/useNoteSheet';
import { useWorkspace } from '../../contexts/workspace';
import { useLinesOf } from '../../hooks/useLinesOf';
import { useLive } from '../../hooks/useLive';
import { useOwnLines } from '../../hooks/useOwnLines';
import { useT } from '../../hooks/useStore';
import { useInstanceQuery } from '../../services/api/instances';

export function TaskScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { isManager } = useWorkspace();
  const { openSheet, sheet } = useNoteSheet();
  const linesOf = useLinesOf();
  const query = useInstanceQuery(id, useLive());
  const detail = query.currentData;
  // One's own current task shows at once, and with no network.
  const stored = useOwnLines().currentData?.find(({ instance }) => instance.id === id);
  const [line = stored] = linesOf(detail ? [detail] : []);
  const task = line?.task;

  return (
    <Screen>
      {line && (
        <>
          <Text variant="quiet">{formatDayWithWeekday(t, line.instance.dueDate)}</Text>
          <TaskRow line={line} onOpen={openSheet} hideDetails />
        </>
      )}
      {task?.note ? <Text>{task.note}</Text> : null}
      {isManager && task && (
        <Button
          label={t('editor.editTask')}
          icon={Pencil}
          look="soft"
          onPress={() => navigation.navigate('EditTask', { id: task.id })}
        />
      )}
      {detail ? <TaskHistory steps={detail.history} /> : <Waiting query={query} />}
      {detail && detail.earlier.length > 0 && (
        <Section title={t('tasks.earlier')}>
          {detail.earlier.map((instance) => (
            <TaskRow
              key={instance.id}
              line={{ key: instance.id, instance }}
              heading={formatDayWithWeekday(t, instance.dueDate)}
              onOpen={openSheet}
            />
          ))}
        </Section>
      )}
      {sheet}
    </Screen>
  );
}
