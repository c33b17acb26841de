import { addDays, startOfWeek } from '@tikir/core/calendar/days';
import { DAYS_IN_WEEK, weekAround } from '@tikir/core/calendar/weeks';
import { formatDays } from '@tikir/core/text/formatDays';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/common/Banner';
import { Loaded } from '../../components/common/Loaded';
import { Stepper } from '../../components/common/Stepper';
import { Screen } from '../../components/frames/Screen';
import { OwnWeek } from '../../components/schedule/OwnWeek';
import { TeamWeek } from '../../components/schedule/TeamWeek';
import { useWorkspace } from '../../contexts/workspace';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useScheduleQuery } from '../../store/api/schedule';
import { selectOwnCells } from '../../store/queue/overlayShift';

export function ScheduleScreen(): ReactNode {
  const t = useT();
  const { today, isManager } = useWorkspace();
  const [week, setWeek] = useState(startOfWeek(today));
  const query = useScheduleQuery({ week });

  const stored = useAppSelector(selectOwnCells).filter(({ date }) => startOfWeek(date) === week);
  const moveBy = (weeks: number): void => setWeek(addDays(week, weeks * DAYS_IN_WEEK));
  const stepper = (
    <Stepper
      title={formatDays(t, weekAround(week), today)}
      back={{ label: t('schedule.previousWeek'), onPress: () => moveBy(-1) }}
      forward={{ label: t('schedule.nextWeek'), onPress: () => moveBy(1) }}
    />
  );

  // Until the server answers, the phone has its own person's week.
  const isFromPhone = !query.currentData && stored.length === DAYS_IN_WEEK;
  if (isManager && !(isFromPhone && query.error))
    return <TeamWeek week={week} query={query} header={stepper} />;
  return (
    <Screen>
      {stepper}
      {isFromPhone ? (
        <>
          {query.error && <Banner tone="warning" text={t('schedule.fromPhone')} />}
          <OwnWeek cells={stored} />
        </>
      ) : (
        <Loaded query={query}>{({ people }) => <OwnWeek cells={people[0]?.cells ?? []} />}</Loaded>
      )}
    </Screen>
  );
}
