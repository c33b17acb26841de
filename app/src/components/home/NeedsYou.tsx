import { useNavigation } from '@react-navigation/native';
import { sumOf } from '@tikir/core/collections';
import type { DayOverview } from '@tikir/core/contract/summary';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { usePendingLeaveQuery } from '../../store/api/leave';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { LinkCard } from '../common/LinkCard';
import { Text } from '../common/Text';
import { ProblemCard, UnownedCard } from '../summary/AttentionCards';

/** What waits for the manager: problems, tasks that nobody has, leave requests and doubtful shifts. */
export function NeedsYou({ overview }: { overview: DayOverview }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const leaveCount =
    usePendingLeaveQuery(undefined, { skip: useWorkspace().workspace.forClients }).currentData
      ?.count ?? 0;
  const { problems, problemCount, unowned, unownedCount, shiftsToReview } = overview;
  const unnamed = unownedCount - sumOf(unowned, ({ count }) => count);
  if (problemCount + unownedCount + leaveCount + shiftsToReview === 0) return null;

  return (
    <Column gap={8}>
      <Text variant="section">{t('home.needsYou')}</Text>
      {problems.map((problem) => (
        <ProblemCard key={problem.id + problem.at} problem={problem} />
      ))}
      {problemCount > problems.length && (
        <Button
          label={t('home.moreInInbox', { count: problemCount - problems.length })}
          look="plain"
          onPress={() => navigation.navigate('Inbox')}
        />
      )}
      {unowned.map((task, place) => (
        <UnownedCard key={place} task={task} count={task.count} />
      ))}
      {unnamed > 0 && (
        <Button
          label={t('home.moreInSummary', { count: unnamed })}
          look="plain"
          onPress={() => navigation.navigate('Summary')}
        />
      )}
      {leaveCount > 0 && (
        <LinkCard
          icon={TreePalm}
          tone="away"
          title={t('leave.waiting', { count: leaveCount })}
          lines={2}
          onPress={() => navigation.navigate('LeaveRequests')}
        />
      )}
      {shiftsToReview > 0 && (
        <LinkCard
          icon={ClockAlert}
          tone="danger"
          title={t('shifts.toReview', { count: shiftsToReview })}
          lines={2}
          onPress={() => navigation.navigate('ShiftsToReview')}
        />
      )}
    </Column>
  );
}
