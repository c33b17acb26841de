import { wallClockAt } from '@tikir/core/calendar/workingDay';
import type { Member } from '@tikir/core/contract/members';
import type { Reach } from '@tikir/core/contract/reminders';
import type { Outlook } from '@tikir/core/contract/tasks';
import { formatNearDay } from '@tikir/core/text/format';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useLive } from '../../hooks/useLive';
import { useT } from '../../hooks/useStore';
import { useReachQuery } from '../../store/api/reminders';
import { Banner } from '../common/Banner';
import { namesOf } from './assignees';

interface Props {
  outlook: Outlook;
  people: Member[];
  taskId?: string;
}

/** When the reminder next rings and for whom, and whom it might not reach. */
export function ReminderOutlook({
  outlook: { nextReminder: next, nextDue },
  people,
  taskId,
}: Props): ReactNode {
  const t = useT();
  const { workspace, today } = useWorkspace();
  const reaches = useReachQuery(undefined, useLive()).currentData?.items ?? [];
  if (!next) return <Banner tone="warning" icon={BellOff} text={t('tasks.noRing')} />;

  const rung = people.filter(({ id }) => next.memberIds.includes(id));
  const rungWhere = (test: (reach: Reach) => boolean): string => {
    const ids = new Set(reaches.filter(test).map(({ memberId }) => memberId));
    return namesOf(
      t,
      rung.filter(({ id }) => ids.has(id)),
    );
  };
  const onlyInApp = rungWhere(({ push, telegram, phone }) => !push && !telegram && !phone);
  const notPickedUp = rungWhere(
    (reach) => reach.phone && !reach.push && reach.notPickedUp.some((id) => id === taskId),
  );

  const when = {
    day: formatNearDay(t, next.day, today),
    time: wallClockAt(workspace, next.at).time,
  };
  const isSilentToday = next.day > today && nextDue !== null && nextDue <= today;
  const sentences = [
    isSilentToday && t('tasks.noRingToday'),
    rung.length > 0
      ? t('tasks.nextRing', { ...when, names: namesOf(t, rung) })
      : t('tasks.nobodyOnShiftThen', when),
  ];
  return (
    <>
      <Banner
        tone={rung.length > 0 ? 'primary' : 'warning'}
        icon={rung.length > 0 ? Bell : BellOff}
        text={sentences.filter(Boolean).join(' ')}
      />
      <Banner
        tone="warning"
        icon={BellOff}
        text={onlyInApp && t('tasks.onlyInApp', { names: onlyInApp })}
      />
      <Banner
        tone="warning"
        icon={Smartphone}
        text={notPickedUp && t('tasks.notPickedUp', { names: notPickedUp })}
      />
    </>
  );
}
