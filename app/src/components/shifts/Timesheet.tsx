import type { TimeReportQuery } from '@tikir/core/contract/timeReport';
import Clock from 'lucide-react-native/icons/clock';
import type { PropsWithChildren, ReactNode } from 'react';
import { useDayRange } from '../../hooks/useDayRange';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useTimesheetQuery } from '../../services/api/shifts';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';
import { Waiting } from '../common/Waiting';
import type { FrameProps } from '../frames/Frame';
import { ListScreen } from '../frames/ListScreen';
import { DayCard } from './DayCard';
import { RangeRow } from './RangeRow';
import { Totals } from './Totals';

type Props = PropsWithChildren<Partial<TimeReportQuery> & Pick<FrameProps, 'add'>>;

/** One person's days, newest first. Its children stand above them. */
export function Timesheet({ memberId, from, to, add, children }: Props): ReactNode {
  const t = useT();
  const [range, setRange] = useDayRange({ from, to });
  const query = useTimesheetQuery({ ...range, memberId });
  useRefetchOnReturn(query.refetch);

  const timesheet = query.currentData;
  const days = [...(timesheet?.days ?? [])].reverse();
  const header = (
    <>
      {children}
      <RangeRow value={range} onChange={setRange} />
      {timesheet && days.length > 0 && <Totals of={timesheet} />}
      {days.some((day) => !day.lastOut && !day.needsReview) && (
        <Text variant="quiet">{t('shifts.addedAtEnd')}</Text>
      )}
      {days.some((day) => day.needsReview) && <Banner tone="warning" text={t('shifts.leftOut')} />}
    </>
  );
  const noShifts = (
    <EmptyState icon={Clock} title={t('shifts.noShifts')} help={t('shifts.noShiftsHelp')} />
  );
  return (
    <ListScreen
      items={days}
      keyOf={({ date }) => date}
      render={(day) => <DayCard day={day} />}
      header={header}
      empty={timesheet ? noShifts : <Waiting query={query} />}
      add={add}
    />
  );
}
