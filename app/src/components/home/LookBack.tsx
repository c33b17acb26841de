import { useNavigation } from '@react-navigation/native';
import { addDays } from '@tikir/core/calendar/days';
import type { DayOverview } from '@tikir/core/contract/summary';
import { tasksEndedOn } from '@tikir/core/reports/endedOn';
import CircleX from 'lucide-react-native/icons/circle-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useUnseenNotesQuery } from '../../store/api/notes';
import { Chip } from '../common/Chip';
import { Chips } from '../common/Chips';

/** Yesterday's misses and the unread notes, each one tap away. */
export function LookBack({ missedYesterday }: Pick<DayOverview, 'missedYesterday'>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const yesterday = addDays(useWorkspace().today, -1);
  const noteCount = useUnseenNotesQuery().currentData?.count ?? 0;
  if (missedYesterday + noteCount === 0) return null;

  return (
    <Chips>
      {missedYesterday > 0 && (
        <Chip
          icon={CircleX}
          label={t('home.missedYesterday', { count: missedYesterday })}
          onPress={() =>
            navigation.navigate('ReportLines', { ...tasksEndedOn(yesterday), state: 'missed' })
          }
        />
      )}
      {noteCount > 0 && (
        <Chip
          icon={MessageSquare}
          label={t('notes.newNotes', { count: noteCount })}
          onPress={() => navigation.navigate('Notes')}
        />
      )}
    </Chips>
  );
}
