import { useNavigation } from '@react-navigation/native';
import { addDays } from '@tikir/core/calendar/days';
import type { Instance, TaskActionKind } from '@tikir/core/contract/instances';
import { takesRepliesOn } from '@tikir/core/instances/judgeAction';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Layout';
import { Text } from '../../components/common/Text';
import { Waiting } from '../../components/common/Waiting';
import { Screen } from '../../components/frames/Screen';
import { EarlierPeriods } from '../../components/instances/EarlierPeriods';
import { choicesFor, wordsFor } from '../../components/instances/sheetChoices';
import { TaskHistory } from '../../components/instances/TaskHistory';
import { TaskRow } from '../../components/instances/TaskRow';
import { useNoteSheet } from '../../components/instances/useNoteSheet';
import { ReadingsChart } from '../../components/notes/ReadingsChart';
import { useWorkspace } from '../../contexts/workspace';
import type { TaskLine } from '../../hooks/taskLines';
import { useLinesOf } from '../../hooks/useLinesOf';
import { useMoment } from '../../hooks/useMoment';
import { useOwnLines } from '../../hooks/useOwnLines';
import { useT } from '../../hooks/useStore';
import {
  useInstanceQuery,
  useInstancesQuery,
  useMarkOpenedMutation,
} from '../../store/api/instances';

const CHART_DAYS = { daily: 30, weekly: 180, monthly: 365, once: 0 };

function Readings({ taskDefId, memberId, dueDate, frequency }: Instance): ReactNode {
  const query = useInstancesQuery({
    taskDefId,
    memberId,
    from: addDays(dueDate, -CHART_DAYS[frequency]),
    to: dueDate,
  });
  return <ReadingsChart instances={query.currentData?.items ?? []} />;
}

/** Names what the row's mark leads to, where that would otherwise have to be guessed. */
function Actions({
  line,
  onChoose,
}: {
  line: TaskLine;
  onChoose: (kind: TaskActionKind) => void;
}): ReactNode {
  const t = useT();
  const open = useWorkspace();
  const { now, today } = useMoment();
  const choices = choicesFor(line, open, now);
  const main = choices.find((kind) => ['complete', 'correct', 'send-back'].includes(kind));

  return (
    <Row wrap gap={8}>
      <Button
        label={t('notes.reply')}
        icon={MessageSquare}
        look="soft"
        fill
        onPress={() => onChoose('reply')}
      />
      {main && (
        <Button
          label={t(wordsFor(main, line, { at: now, day: today }).link)}
          look="soft"
          fill
          onPress={() => onChoose(main)}
        />
      )}
    </Row>
  );
}

export function TaskScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { isManager, today } = useWorkspace();
  const { openSheet, sheet } = useNoteSheet();
  const linesOf = useLinesOf();
  const query = useInstanceQuery(id);
  const [markOpened] = useMarkOpenedMutation();
  const detail =
    query.error && 'code' in query.error && query.error.code === 'not_found'
      ? undefined
      : query.currentData;

  const hasProblem = isManager && detail?.history.some(({ isProblem }) => isProblem);
  useEffect(() => {
    if (hasProblem) void markOpened(id);
  }, [hasProblem, id, markOpened]);

  // One's own current task shows at once, and with no network.
  const stored = useOwnLines().currentData?.find(({ instance }) => instance.id === id);
  const [opened] = linesOf(detail ? [detail] : []);
  const [shared] = linesOf(detail ? [detail, ...detail.sharedWith] : []);
  const line = opened ? { ...opened, sharers: shared?.people } : stored;
  const task = line?.task;
  const actions = line && takesRepliesOn(line.instance, today) && (
    <Actions line={line} onChoose={(kind) => openSheet(line, kind)} />
  );

  return (
    <Screen footer={actions}>
      {line && (
        <>
          <Text variant="quiet">{formatDayWithWeekday(t, line.instance.dueDate)}</Text>
          <TaskRow line={line} onOpen={openSheet} hideDetails />
        </>
      )}
      {task?.note ? <Text>{task.note}</Text> : null}
      {isManager && task && (
        <Button
          label={t('tasks.editTask')}
          icon={Pencil}
          look="soft"
          onPress={() => navigation.navigate('EditTask', { id: task.id })}
        />
      )}
      {detail ? <TaskHistory {...detail} /> : <Waiting query={query} />}
      {detail?.reading && <Readings {...detail} />}
      {detail && <EarlierPeriods instances={detail.earlier} openSheet={openSheet} />}
      {sheet}
    </Screen>
  );
}
