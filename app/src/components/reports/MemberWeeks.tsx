import { useNavigation } from '@react-navigation/native';
import { addDays, eachDay } from '@tikir/core/calendar/days';
import { DAYS_IN_WEEK, weekAround } from '@tikir/core/calendar/weeks';
import { groupBy } from '@tikir/core/collections';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useLinesOf } from '../../hooks/useLinesOf';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useWholeTaskLogQuery } from '../../store/api/reports';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { isOwed } from '../instances/describeLine';
import { TaskRows } from '../instances/TaskRows';
import { NoteList } from '../notes/NoteList';
import { ReadingsChart } from '../notes/ReadingsChart';
import { WeeksGrid } from './WeeksGrid';

const WEEKS = 4;

/** A person's last four weeks as the report counts them, one day's tasks, and their notes. Its children stand on top. */
export function MemberWeeks({
  memberId,
  children,
}: PropsWithChildren<{ memberId: string }>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const linesOf = useLinesOf();
  const { today } = useWorkspace();
  const [day, setDay] = useState(today);
  const { to } = weekAround(today);
  const from = addDays(to, 1 - WEEKS * DAYS_IN_WEEK);
  const query = useWholeTaskLogQuery({ from, to, memberId });
  useRefetchOnReturn(query.refetch);

  const instances = query.currentData?.items ?? [];
  const byDay = groupBy(instances, ({ dueDate }) => dueDate);
  const overdue = instances.filter(
    (instance) => instance.dueDate < today && isOwed(instance, today),
  );
  const readings = groupBy(
    instances.filter(({ value }) => value !== null),
    ({ taskDefId }) => taskDefId,
  );

  const toReport = {
    label: t('reports.tasks'),
    onPress: () => navigation.navigate('Reports', { from, to: today, memberId }),
  };
  const header = (
    <>
      {children}
      {query.currentData && (
        <>
          <Section title={t('instances.lastFourWeeks')} link={toReport}>
            <WeeksGrid days={eachDay(from, to)} byDay={byDay} chosen={day} onChoose={setDay} />
          </Section>
          {day === today && overdue.length > 0 && (
            <Section title={t('instances.overdue')}>
              <TaskRows lines={linesOf(overdue)} />
            </Section>
          )}
          <Section title={formatDayWithWeekday(t, day)}>
            <TaskRows lines={linesOf(byDay.get(day) ?? [])} />
            {(day > today || !byDay.has(day)) && (
              <Text variant="quiet">
                {t(day > today ? 'instances.dayToCome' : 'instances.nothingThatDay')}
              </Text>
            )}
          </Section>
          {[...readings].map(([taskDefId, ofTask]) => (
            <ReadingsChart key={taskDefId} instances={ofTask} />
          ))}
          <Section title={t('notes.notes')} />
        </>
      )}
    </>
  );
  return <NoteList memberId={memberId} header={header} />;
}
