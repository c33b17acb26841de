import { addDays, startOfWeek } from '@tikir/core/calendar/days';
import { DAYS_IN_WEEK, weekAround } from '@tikir/core/calendar/weeks';
import { formatDays } from '@tikir/core/text/formatDays';
import { useState, type ReactNode } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { Stepper } from '../../components/common/Stepper';
import { Screen } from '../../components/frames/Screen';
import { OwnWeek } from '../../components/schedule/OwnWeek';
import { TeamWeek } from '../../components/schedule/TeamWeek';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useScheduleQuery } from '../../services/api/schedule';

export function ScheduleScreen(): ReactNode {
  const t = useT();
  const { today, isManager } = useWorkspace();
  const [week, setWeek] = useState(startOfWeek(today));
  const query = useScheduleQuery({ week });

  const moveBy = (weeks: number): void => setWeek(addDays(week, weeks * DAYS_IN_WEEK));
  const stepper = (
    <Stepper
      title={formatDays(t, weekAround(week), today)}
      back={{ label: t('schedule.previousWeek'), onPress: () => moveBy(-1) }}
      forward={{ label: t('schedule.nextWeek'), onPress: () => moveBy(1) }}
    />
  );

  if (isManager) return <TeamWeek week={week} query={query} header={stepper} />;
  return (
    <Screen>
      {stepper}
      <Loaded query={query}>{({ people }) => <OwnWeek cells={people[0]?.cells ?? []} />}</Loaded>
    </Screen>
  );
}
