import { useNavigation } from '@react-navigation/native';
import { isAnswered } from '@tikir/core/instances/outcome';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Waiting } from '../../components/common/Waiting';
import { ListScreen } from '../../components/frames/ListScreen';
import { TaskRow } from '../../components/instances/TaskRow';
import { useNoteSheet } from '../../components/instances/useNoteSheet';
import { useWorkspace } from '../../contexts/workspace';
import { useOwnLines } from '../../hooks/useOwnLines';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { snooze } from '../../store/alerts/snooze';

/** iOS won't show a sheet while a screen is arriving or another sheet is leaving. */
const ARRIVAL_MS = 600;

/** Just the tasks that one reminder rang for. */
export function ReminderScreen({ ids = '', open }: { ids?: string; open?: 'note' }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const membership = useWorkspace();
  const query = useOwnLines();
  const lines = query.currentData?.filter(({ instance }) => ids.includes(instance.id)) ?? [];
  const openIds = lines
    .filter(({ instance }) => !isAnswered(instance))
    .map(({ instance }) => instance.id);
  const { openSheet, sheet } = useNoteSheet();
  const [needsNote] = useState(open && lines[0]);

  useEffect(() => {
    if (!needsNote) return;
    const timer = setTimeout(() => openSheet(needsNote), ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, [needsNote, openSheet]);

  const footer =
    openIds.length > 0 ? (
      <Button
        label={t('queue.snooze')}
        icon={AlarmClock}
        look="soft"
        onPress={() => dispatch(snooze(membership, openIds)).then(navigation.goBack, showFailure)}
      />
    ) : (
      <Button
        label={t('reminders.seeToday')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Tasks' }, { pop: true })}
      />
    );
  return (
    <>
      <ListScreen
        items={lines}
        keyOf={({ key }) => key}
        render={(line) => <TaskRow line={line} onOpen={openSheet} />}
        empty={
          query.currentData ? (
            <EmptyState icon={Coffee} title={t('reminders.gone')} help={t('reminders.goneHelp')} />
          ) : (
            <Waiting query={query} />
          )
        }
        footer={footer}
      />
      {sheet}
    </>
  );
}
