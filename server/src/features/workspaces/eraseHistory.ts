import { sql } from 'kysely';
import type { Services } from '../../context/services';
import { queueJob } from '../../db/jobQueue';

const BATCH_INSTANCES = 10_000;

/** Erases one batch of the history that deleted workspaces left, and queues a job for any more. */
export function eraseHistory({ db }: Services): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // Two at once would pick the same rows.
    await sql`select pg_advisory_xact_lock(hashtext('tikir erasing'))`.execute(trx);
    const { numAffectedRows } = await sql`
      delete from instances where id = any(array(
        select batch.id from task_defs, lateral (
          select id from instances where task_def_id = task_defs.id
          order by period_end limit ${BATCH_INSTANCES}) as batch
        where task_defs.workspace_id is null limit ${BATCH_INSTANCES}))`.execute(trx);

    if (Number(numAffectedRows) === BATCH_INSTANCES) await queueJob(trx, 'eraseHistory');
    else await trx.deleteFrom('taskDefs').where('workspaceId', 'is', null).execute();
  });
}
