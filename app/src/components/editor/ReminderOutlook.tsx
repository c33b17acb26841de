import type { Time } from '@tikir/core/calendar/workingDay';
import { groupBy } from '@tikir/core/collections';
import type { Member } from '@tikir/core/contract/members';
import type { Recurrence, Task } from '@tikir/core/contract/tasks';
import { nextRing } from '@tikir/core/reminders/nextRing';
import { formatNearDay } from '@tikir/core/text/format';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useLive } from '../../hooks/useLive';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useTeamTodayQuery } from '../../services/api/instances';
import { useReachQuery } from '../../services/api/reminders';
import { Banner } from '../common/Banner';
import { namesOf } from './assignees';

interface Props {
  task: Recurrence & { reminderTime: Time };
  people: Member[];
  saved: Partial<Task>;
}

/** When the reminder next rings and for whom, and whom it might not reach. */
export function ReminderOutlook({ task, people, saved }: Props): ReactNode {
  const t = useT();
  const { workspace, today } = useWorkspace();
  const now = useAppSelector(({ session }) => session.minute);
  const reaches = useReachQuery(undefined, useLive()).currentData?.items;
  const current = useTeamTodayQuery(undefined, { skip: !saved.id }).currentData?.items ?? [];
  if (!reaches) return null;

  const reachOf = new Map(reaches.map((reach) => [reach.memberId, reach]));
  const instancesOf = groupBy(
    current.filter(({ taskDefId }) => taskDefId === saved.id),
    ({ memberId }) => memberId,
  );
  const assignees = people.flatMap(({ id, displayName }) => {
    const reach = reachOf.get(id);
    return reach ? { ...reach, displayName, instances: instancesOf.get(id) ?? [] } : [];
  });

  const ring = nextRing(workspace, task, assignees, now);
  const onlyInApp = assignees.filter(({ push, telegram, phone }) => !push && !telegram && !phone);
  const notPickedUp = assignees.filter(
    (person) => person.phone && !person.push && person.notPickedUp.some((id) => id === saved.id),
  );
  const time = task.reminderTime;
  return (
    <>
      {ring && (
        <Banner
          tone="primary"
          icon={Bell}
          text={t('editor.nextRing', {
            day: formatNearDay(t, ring.day, today),
            time,
            names: namesOf(t, ring.people),
          })}
        />
      )}
      {onlyInApp.length > 0 && (
        <Banner
          tone="warning"
          icon={BellOff}
          text={t('editor.onlyInApp', { names: namesOf(t, onlyInApp) })}
        />
      )}
      {notPickedUp.length > 0 && (
        <Banner
          tone="warning"
          icon={Smartphone}
          text={t('editor.notPickedUp', { names: namesOf(t, notPickedUp) })}
        />
      )}
    </>
  );
}
