import { addDays, eachDay } from '@tikir/core/calendar/days';
import { DAYS_IN_WEEK, weekAround } from '@tikir/core/calendar/weeks';
import { groupBy } from '@tikir/core/collections';
import { isDoneByColleague } from '@tikir/core/tasks/outcome';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useLinesOf } from '../../hooks/useLinesOf';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useInstancesQuery } from '../../services/api/instances';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { NoteList } from '../notes/NoteList';
import { ReadingsChart } from '../notes/ReadingsChart';
import { TaskRows } from '../tasks/TaskRows';
import { WeeksGrid } from './WeeksGrid';

const WEEKS = 4;

/** A person's last four weeks at a glance, one day's tasks, and their notes. Its children stand on top. */
export function PersonWeeks({
  memberId,
  children,
}: PropsWithChildren<{ memberId: string }>): ReactNode {
  const t = useT();
  const linesOf = useLinesOf();
  const { today } = useWorkspace();
  const [day, setDay] = useState(today);
  const { to } = weekAround(today);
  const from = addDays(to, 1 - WEEKS * DAYS_IN_WEEK);
  const query = useInstancesQuery({ from, to, memberId });
  useRefetchOnReturn(query.refetch);

  const instances = query.currentData?.items ?? [];
  const byDay = groupBy(instances, ({ dueDate }) => dueDate);
  const readings = groupBy(
    instances.filter((instance) => instance.value !== null && !isDoneByColleague(instance)),
    ({ taskDefId }) => taskDefId,
  );

  const header = (
    <>
      {children}
      {query.currentData && (
        <>
          <Section title={t('tasks.lastFourWeeks')}>
            <WeeksGrid days={eachDay(from, to)} byDay={byDay} chosen={day} onChoose={setDay} />
          </Section>
          <Section title={formatDayWithWeekday(t, day)}>
            <TaskRows lines={linesOf(byDay.get(day) ?? [])} />
            {!byDay.has(day) && <Text variant="quiet">{t('tasks.nothingThatDay')}</Text>}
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
