import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Day } from '@tikir/core/calendar/days';
import { wallClockAt, type Time } from '@tikir/core/calendar/workingDay';
import {
  givenToSomeone,
  recurrenceSchema,
  taskDraftSchema,
  type Outlook,
} from '@tikir/core/contract/tasks';
import { roundsOf } from '@tikir/core/reminders/ringing';
import { isInAudience } from '@tikir/core/tasks/changedTask';
import { describeRecurrence } from '@tikir/core/tasks/describeRecurrence';
import { formatList, formatNearDay } from '@tikir/core/text/format';
import type { Translate } from '@tikir/core/text/translate';
import { useEffect, type ReactNode } from 'react';
import { useMoment } from '../../hooks/useMoment';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../store/api/members';
import { useOutlookQuery } from '../../store/api/tasks';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { namesOf } from './assignees';
import { ReminderOutlook } from './ReminderOutlook';
import type { TaskValues } from './taskValues';

interface Props {
  values: TaskValues;
  /** The saved task's. */
  id?: string;
  times: Time[];
}

/** The fields that bear on when it is due and rings. Typing a title asks the server nothing. */
const timingSchema = givenToSomeone(
  taskDraftSchema.omit({ title: true, note: true, noteRequired: true, reading: true, list: true }),
);

function describeDue(t: Translate, { nextDue }: Outlook, today: Day, isSaved: boolean): string {
  if (!nextDue) return t('tasks.nothingDue');
  const day = formatNearDay(t, nextDue, today);
  if (nextDue < today) return t('tasks.alreadyOverdue', { day });
  return t(isSaved ? 'tasks.nextDue' : 'tasks.firstDue', { day });
}

/** Says in plain words what saving the form would do. The server works that out, by the rules that it saves by. */
export function TaskSentence({ values, id, times }: Props): ReactNode {
  const t = useT();
  const { workspace, now, today } = useMoment();
  const members = useMembersQuery().currentData?.items ?? [];
  const draft = timingSchema.safeParse({ ...values, id }).data;
  const { currentData: outlook, refetch } = useOutlookQuery(draft ?? skipToken);
  const hasPassed = outlook?.nextReminder ? outlook.nextReminder.at <= now : false;
  useEffect(() => {
    if (hasPassed) void refetch();
  }, [hasPassed, refetch]);

  const {
    audience = 'people',
    assigneeIds,
    reminderTime: time = null,
    followUpMin = null,
  } = values;
  const people = members.filter((member) =>
    isInAudience(audience, member, assigneeIds.includes(member.id)),
  );
  const recurrence = recurrenceSchema.safeParse(values).data;
  if (!draft || !recurrence) return null;

  const names = audience === 'people' ? namesOf(t, people) : t(`tasks.${audience}`);
  const count = audience === 'people' ? people.length : 1;
  const [, followUp] = roundsOf(workspace, { reminderTime: time, followUpMin }, today);
  const neverRings = outlook?.nextReminder === null;
  const sentences = [
    `${describeRecurrence(t, recurrence)}.`,
    time && !neverRings && t('tasks.reminded', { names, time, count }),
    !time && t('tasks.notReminded', { names, count }),
    followUp &&
      !neverRings &&
      t('tasks.followUpAt', { time: wallClockAt(workspace, followUp.at).time }),
    times.length > 1 &&
      t('tasks.taskForEachTime', { count: times.length, times: formatList(t, times) }),
    outlook && people.length > 0 && describeDue(t, outlook, today, Boolean(id)),
    outlook?.askedAgain && t('tasks.askedAgain'),
    outlook?.sharedFromNextPeriod && t('tasks.sharedLater'),
  ];

  return (
    <Card tone="primary">
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
      {time && outlook && <ReminderOutlook outlook={outlook} people={people} taskId={id} />}
    </Card>
  );
}
