import { addDays, eachDay } from '@tikir/core/calendar/days';
import { DAYS_IN_WEEK, weekAround } from '@tikir/core/calendar/weeks';
import { ascending, groupBy } from '@tikir/core/collections';
import { STATE_TONES } from '@tikir/core/reports/taskOverview';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useLinesOf } from '../../hooks/useLinesOf';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useInstancesQuery } from '../../services/api/instances';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Waiting } from '../common/Waiting';
import { ListScreen } from '../frames/ListScreen';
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
  // A shared task carries the note of whoever did it, which may be a colleague.
  const noted = instances.filter(({ note, doneFor }) => note && (doneFor ?? memberId) === memberId);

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
          <Section title={t('tasks.notes')} />
        </>
      )}
    </>
  );
  return (
    <ListScreen
      items={noted.sort((a, b) => ascending(b.dueDate, a.dueDate))}
      keyOf={({ id }) => id}
      render={({ title, dueDate, note, state }) => (
        <Card tone={STATE_TONES[state]}>
          <Text>“{note}”</Text>
          <Text variant="quiet">
            {[title, t(`tasks.${state}`), formatDayWithWeekday(t, dueDate)].join(' · ')}
          </Text>
        </Card>
      )}
      header={header}
      empty={
        query.currentData ? (
          <Text variant="quiet">{t('tasks.noNotes')}</Text>
        ) : (
          <Waiting query={query} />
        )
      }
    />
  );
}
