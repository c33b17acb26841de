import { recurrenceSchema, type Task } from '@tikir/core/contract/tasks';
import { describeRecurrence } from '@tikir/core/tasks/describeRecurrence';
import { nextDueDate } from '@tikir/core/tasks/periods';
import { formatNearDay } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../services/api/members';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { assigneesOf, namesOf } from './assignees';
import { ReminderOutlook } from './ReminderOutlook';
import type { TaskValues } from './taskValues';

/** Says in plain words what saving the form would set up. */
export function TaskSentence({
  values,
  saved,
}: {
  values: TaskValues;
  saved: Partial<Task>;
}): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  const people = assigneesOf(values, useMembersQuery().currentData?.items ?? []);
  const recurrence = recurrenceSchema.safeParse(values).data;
  if (!recurrence || people.length === 0) return null;

  const { reminderTime: time } = values;
  const names = namesOf(t, people);
  const due = nextDueDate(recurrence, today);
  const sentences = [
    `${describeRecurrence(t, recurrence)}.`,
    time
      ? t('editor.reminded', { names, time, count: people.length })
      : t('editor.notReminded', { names }),
    due &&
      t(saved.id ? 'editor.nextDue' : 'editor.firstDue', { day: formatNearDay(t, due, today) }),
  ];
  return (
    <Card tone="primary">
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
      {time && (
        <ReminderOutlook
          task={{ ...recurrence, reminderTime: time }}
          people={people}
          saved={saved}
        />
      )}
    </Card>
  );
}
