import { useNavigation } from '@react-navigation/native';
import { describeAnswer } from '@tikir/core/tasks/describeReading';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useUnseenNotesQuery } from '../../store/api/notes';
import { LinkCard } from '../common/LinkCard';

/** Colleagues' notes on shared tasks from the last 24 hours, until they have been seen. */
export function FromLastShift(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { count = 0, newest } =
    useUnseenNotesQuery(undefined, { skip: useWorkspace().workspace.forClients }).currentData ?? {};
  if (!newest) return null;
  return (
    <LinkCard
      icon={MessageSquare}
      tone={newest.isProblem ? 'warning' : 'primary'}
      title={t('notes.fromLastShift', { count })}
      help={`${describeAnswer(t, newest)} · ${newest.title}`}
      onPress={() => navigation.navigate('Notes')}
    />
  );
}
