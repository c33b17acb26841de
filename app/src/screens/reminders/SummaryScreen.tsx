import { useNavigation } from '@react-navigation/native';
import { groupBy } from '@tikir/core/collections';
import type { LateTask, PersonProgress, Summary } from '@tikir/core/contract/summary';
import { hasNothingToSay } from '@tikir/core/summary/summary';
import { describeLate, summaryHeadline } from '@tikir/core/summary/summaryText';
import type { Translate } from '@tikir/core/text/translate';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/common/Caption';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { LinkCard } from '../../components/common/LinkCard';
import { Loaded } from '../../components/common/Loaded';
import { MenuGroup } from '../../components/common/MenuGroup';
import { Section } from '../../components/common/Section';
import { Touchable } from '../../components/common/Touchable';
import { ListScreen } from '../../components/frames/ListScreen';
import { DeliveryLogRow } from '../../components/reminders/DeliveryLogRow';
import { ProblemCard, UnownedCard } from '../../components/summary/AttentionCards';
import { RemindNowButton } from '../../components/summary/RemindNowButton';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useSummaryQuery } from '../../store/api/summary';
import { TOUCH_SIZE } from '../../theme/themes';

function LateCard({ task }: { task: LateTask }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const help = describeLate(t, task, useWorkspace().today);
  const { taskDefId, dueDate } = task;
  const open = (): void =>
    task.completion === 'everyone' && task.peopleCount > 1
      ? navigation.navigate('ReportLines', { taskDefId, from: dueDate, to: dueDate })
      : navigation.navigate('Task', { id: task.id });
  return (
    <LinkCard icon={Clock} tone="danger" title={task.title} help={help} lines={3} onPress={open} />
  );
}

function PersonCard({
  memberId,
  displayName,
  openCount: count,
  isOffShift,
}: PersonProgress): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const isSelf = useWorkspace().member.id === memberId;
  const facts = [t('reminders.openCount', { count }), isOffShift && t('reminders.offShift')];
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Member', { id: memberId })}
        style={styles.person}
      >
        <Caption title={displayName} help={facts.filter(Boolean).join(' · ')} />
      </Touchable>
      {!isSelf && !isOffShift && (
        <RemindNowButton memberId={memberId} name={displayName} label={t('reminders.remindNow')} />
      )}
    </Card>
  );
}

/** It names things before it counts them, in the order of the summary message. */
function entriesOf(t: Translate, summary: Summary): ReactElement[] {
  const part = (title: string, entries: ReactElement[]): ReactElement[] =>
    entries.length === 0 ? [] : [<Section key={title} title={title} />, ...entries];
  const lateByList = [...groupBy(summary.late, ({ list }) => list)].flatMap(([list, tasks]) =>
    part(
      list ? `${t('messages.late')}: ${list}` : t('messages.late'),
      tasks.map((task) => <LateCard key={task.id} task={task} />),
    ),
  );
  return [
    ...part(
      t('messages.problems'),
      summary.problems.map((problem) => <ProblemCard key={problem.id} problem={problem} />),
    ),
    ...part(
      t('messages.unowned'),
      summary.unowned.map((task) => <UnownedCard key={task.taskDefId} task={task} />),
    ),
    ...lateByList,
    <Section key="totals" title={summaryHeadline(t, summary)} />,
    ...summary.people.map((person) => <PersonCard key={person.memberId} {...person} />),
  ];
}

export function SummaryScreen(): ReactNode {
  const t = useT();
  return (
    <Loaded query={useSummaryQuery()}>
      {(summary) => (
        <ListScreen
          items={hasNothingToSay(summary) ? [] : [...entriesOf(t, summary).entries()]}
          keyOf={([place]) => String(place)}
          render={([, entry]) => entry}
          empty={<EmptyState icon={Coffee} title={t('reminders.nothingDue')} />}
          afterItems={
            <MenuGroup>
              <DeliveryLogRow />
            </MenuGroup>
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 8 },
  person: { flexGrow: 1, flexBasis: 100, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
