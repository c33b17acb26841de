import { ascending } from '@tikir/core/collections';
import type { TimeReportQuery, Timesheet } from '@tikir/core/contract/timeReport';
import { timeOffLines } from '@tikir/core/reports/timeLines';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import type { Translate } from '@tikir/core/text/translate';
import Clock from 'lucide-react-native/icons/clock';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useDayRange } from '../../hooks/useDayRange';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useTimesheetQuery } from '../../store/api/reports';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';
import { Waiting } from '../common/Waiting';
import type { FrameProps } from '../frames/Frame';
import { ListScreen } from '../frames/ListScreen';
import { TimeLineCard } from '../reports/TimeLineCard';
import { AddWorkedShiftButton } from './AddWorkedShiftButton';
import { DayCard, VoidedShiftCard } from './DayCard';
import { RangeRow } from './RangeRow';
import { Totals } from './Totals';

type Props = PropsWithChildren<Partial<TimeReportQuery> & Pick<FrameProps, 'add'>>;

/** A card for each day worked, spell of leave, absence and voided shift, newest first. A manager names whose. */
function cardsOf(t: Translate, timesheet: Timesheet, memberId?: string): ReactElement[] {
  const dated = [
    ...timesheet.days.map((day) => ({
      date: day.date,
      card: <DayCard key={day.date} day={day} />,
    })),
    ...timeOffLines(t, timesheet, formatDayWithWeekday).map((line) => {
      const absence = timesheet.absences.find(({ date }) => date === line.date);
      const card = (
        <TimeLineCard key={line.key} line={line}>
          {memberId && absence && <AddWorkedShiftButton memberId={memberId} {...absence} />}
        </TimeLineCard>
      );
      return { date: line.date, card };
    }),
    ...timesheet.voided.map((shift) => ({
      date: shift.date,
      card: <VoidedShiftCard key={shift.id} shift={shift} />,
    })),
  ];
  return dated.sort((a, b) => ascending(b.date, a.date)).map(({ card }) => card);
}

/** One person's days, newest first. Its children stand above them. */
export function TimesheetPage({ memberId, from, to, add, children }: Props): ReactNode {
  const t = useT();
  const [range, setRange] = useDayRange({ from, to });
  const query = useTimesheetQuery({ ...range, memberId });
  useRefetchOnReturn(query.refetch);

  const timesheet = query.currentData;
  const days = timesheet?.days ?? [];
  const header = (
    <>
      {children}
      <RangeRow value={range} onChange={setRange} />
      {timesheet && days.length > 0 && <Totals of={timesheet} />}
      {timesheet?.running && <Text variant="quiet">{t('shifts.addedAtEnd')}</Text>}
      {days.some((day) => day.needsReview) && <Banner tone="warning" text={t('shifts.leftOut')} />}
    </>
  );
  const noShifts = (
    <EmptyState icon={Clock} title={t('shifts.noShifts')} help={t('shifts.noShiftsHelp')} />
  );
  return (
    <ListScreen
      items={timesheet ? cardsOf(t, timesheet, memberId) : []}
      keyOf={({ key }) => String(key)}
      render={(card) => card}
      header={header}
      empty={timesheet ? noShifts : <Waiting query={query} />}
      add={add}
    />
  );
}
