import type { Channel } from '@tikir/core/contract/reminders';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from './database';

/** Our own rows say what is due. A job only asks some process to look, so losing one is harmless. */
export type JobName =
  'workspace' | 'push' | 'telegram' | 'revokeApple' | 'eraseHistory' | 'cleanUp';

/** A call that queues a job, or renews the same one if it is still waiting. */
export function addJob(
  name: RawBuilder<unknown>,
  workspaceId: RawBuilder<unknown>,
  delayMs = 0,
): RawBuilder<unknown> {
  return sql`graphile_worker.add_job(
    ${name},
    json_build_object('workspaceId', ${workspaceId}),
    job_key => concat(${name}, ':', ${workspaceId}),
    run_at => now() + ${delayMs} * interval '1 millisecond',
    max_attempts => 1,
    job_key_mode => 'preserve_run_at')`;
}

export async function queueJob(
  db: Database,
  name: JobName,
  { workspaceId, delayMs }: { workspaceId?: string; delayMs?: number } = {},
): Promise<void> {
  const call = addJob(sql`${name}::text`, sql`${workspaceId ?? null}::uuid`, delayMs);
  await sql`select from ${call}`.execute(db);
}

/** Queues a new job, since renewing one would keep it locked from other workspaces until the commit. */
export async function queueSending(
  trx: Transaction,
  channel: Channel,
  workspaceId: string,
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(${channel}, ${JSON.stringify({ workspaceId })}, max_attempts => 1)
  `.execute(trx);
}

/** Deletes the jobs that dead processes had begun, which the queue would keep for ever. */
export async function clearSpentJobs(db: Database): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))
  `.execute(db);
}
