import { useNavigation } from '@react-navigation/native';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { invitesReply, type InboxMessage, type MessageKind } from '@tikir/core/contract/messages';
import { isAnswered } from '@tikir/core/instances/outcome';
import { describeAnswer } from '@tikir/core/tasks/describeReading';
import { isOutOfRange } from '@tikir/core/tasks/readings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import type { TaskLine } from '../../hooks/taskLines';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { openMessage } from '../../links/openMessage';
import type { Tone } from '../../theme/themes';
import { Badge } from '../common/Badge';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { MessageActions } from './MessageActions';
import { MessageRows } from './MessageRows';

const TONES: Record<MessageKind, Tone> = {
  reminder: 'primary',
  followUp: 'danger',
  summary: 'success',
  problem: 'warning',
  reply: 'primary',
  sentBack: 'warning',
  markedMissed: 'danger',
  leaveRequested: 'away',
  leaveWithdrawn: 'neutral',
  leaveDecided: 'away',
  hours: 'warning',
  announcement: 'warning',
  test: 'neutral',
};

/** A problem's message keeps its first words, so this says when they no longer hold. */
function PutRight({ instance }: Pick<TaskLine, 'instance'>): ReactNode {
  const t = useT();
  const { state, reading, asides } = instance;
  const answers = [instance, ...asides.filter(({ kind }) => kind === 'beaten')];
  if (state !== 'done' || answers.some(({ value }) => isOutOfRange(reading, value))) return null;
  return (
    <Text tone="success" numberOfLines={3}>
      {[t('reminders.putRight'), describeAnswer(t, instance)].filter(Boolean).join(': ')}
    </Text>
  );
}

interface Props {
  message: InboxMessage;
  isNew: boolean;
  /** Its tasks as they stand now. */
  lines: TaskLine[];
  onOpenTask: (line: TaskLine) => void;
}

export function MessageCard({ message, isNew, lines, onOpenTask }: Props): ReactNode {
  const t = useT();
  const when = useWhen();
  const navigation = useNavigation();
  const { workspace, today } = useWorkspace();
  const mark = isNew && <Badge tone="primary" label={t('reminders.unread')} />;

  const open = (): void => {
    const day = workingDayAt(workspace, message.createdAt);
    if (message.announcementId) navigation.navigate('Announcement', { id: message.announcementId });
    else openMessage(navigation, { ...message, day }, today);
  };

  if (lines.length === 0 || invitesReply(message.kind)) {
    return (
      <Card tone={TONES[message.kind]} onPress={open} style={styles.message}>
        <Caption title={message.title} help={when(message.createdAt)}>
          {mark}
        </Caption>
        <Text numberOfLines={message.kind === 'summary' ? undefined : 8}>{message.body}</Text>
        {message.kind === 'problem' && lines[0] && <PutRight instance={lines[0].instance} />}
      </Card>
    );
  }
  // A reminder's own title counts what was open then, which the rows below may contradict by now.
  const isSettled = lines.every(({ instance }) => isAnswered(instance));
  const titles: Partial<Record<MessageKind, string>> = {
    reminder: message.senderName
      ? t('reminders.reminderFrom', { name: message.senderName })
      : t('reminders.reminder'),
    followUp: t(isSettled ? 'reminders.followUpSettled' : 'reminders.followUp'),
  };
  const title = titles[message.kind] ?? message.title;
  return (
    <Column gap={8} style={styles.message}>
      <Caption title={title} help={when(message.createdAt)}>
        {mark}
      </Caption>
      <MessageRows lines={lines} onOpen={onOpenTask} />
      <MessageActions message={message} lines={lines} />
    </Column>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: 8 } });
