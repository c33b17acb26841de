import { addMinutes, type Instant } from '@tikir/core/calendar/instants';
import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../context/services';
import { addJob, type JobName } from '../db/jobQueue';
import { CLOCK_SLACK_MIN } from '../features/days/openDays';

export interface DueWork {
  name: JobName;
  workspaceId: string;
}

/** Everything that is due and unfinished, in all workspaces. */
export function dueWork(now: Instant): RawBuilder<DueWork> {
  return sql<DueWork>`
    select 'workspace' as name, id as workspace_id from workspaces
    -- One that was last looked at in the future was looked at by a clock that has been put back.
    where due_at <= ${now} or swept_at > ${addMinutes(now, CLOCK_SLACK_MIN)}
    union
    select 'workspace', workspace_id from snoozes where due_at <= ${now}
    union
    select channel, case when channel = 'push' then workspace_id end
    from deliveries where due_at <= ${now}
    union
    select 'revokeApple', null from apple_tokens where revoke_at <= ${now}
    union
    select 'eraseHistory', null from task_defs where workspace_id is null`;
}

/** Queues a job for all due work. It is one query, however many workspaces there are. */
export async function sweep({ db, clock, log }: Services): Promise<void> {
  await sql`
    select from (${dueWork(clock.now())} order by name, workspace_id) as due,
    ${addJob(sql`due.name`, sql`due.workspace_id`)}`.execute(db);
  log.debug('swept');
}
