import { groupBy } from '@tikir/core/collections';
import type { InboxMessage } from '@tikir/core/contract/messages';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { TaskLine } from '../../hooks/taskLines';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { snooze } from '../../store/alerts/snooze';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { isOwed } from '../instances/describeLine';
import { RemindNowButton } from '../summary/RemindNowButton';

/** What can be done about a message's open tasks: snooze one's own, or remind those who have them. */
export function MessageActions({
  message,
  lines,
}: {
  message: InboxMessage;
  lines: TaskLine[];
}): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const open = useWorkspace();
  const owed = lines.filter(({ instance }) => isOwed(instance, open.today));
  if (owed.length === 0) return null;

  if (message.kind === 'reminder') {
    const ids = owed.map(({ instance }) => instance.id);
    return (
      <Button
        label={t('queue.snooze')}
        icon={AlarmClock}
        look="soft"
        onPress={() => dispatch(snooze(open, ids)).catch(showFailure)}
      />
    );
  }
  if (message.kind !== 'followUp') return null;
  const holders = owed
    .flatMap(({ people = [] }) => people)
    .filter(({ instance }) => instance.onDuty && instance.memberId !== open.member.id);
  const byPerson = groupBy(holders, ({ instance }) => instance.memberId);
  return (
    <Row wrap gap={8}>
      {[...byPerson].slice(0, MOST_BUTTONS).map(([memberId, theirs]) => (
        <RemindNowButton
          key={memberId}
          memberId={memberId}
          instanceIds={theirs.map(({ instance }) => instance.id)}
          name={theirs[0].name}
        />
      ))}
    </Row>
  );
}

/** The summary has a button for everyone. */
const MOST_BUTTONS = 6;
