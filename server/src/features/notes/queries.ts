import type { Note } from '@tikir/core/contract/notes';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

type NoteQuery = SelectQueryBuilder<
  Tables & { steps: Tables['instanceSteps'] },
  'steps' | 'instances' | 'members',
  Note
>;

/** An edit replaces its author's earlier note, and an undo takes it back. A beaten one stays. */
const IS_RETRACTED = sql<boolean>`steps.kind in ('complete', 'unable', 'note') and (
  select later.kind in ('note', 'undo') from instance_steps as later
  where later.instance_id = steps.instance_id and later.sequence > steps.sequence
    and later.member_id = steps.member_id and later.kind in ('complete', 'unable', 'note', 'undo')
  order by later.sequence limit 1) is true`;

const WAS_TAKEN_BACK = sql<boolean>`exists (
  select from instance_steps as later
  where later.instance_id = steps.instance_id and later.sequence > steps.sequence
    and later.kind in ('undo', 'send-back'))`;

/** The workspace's answers that have a note, a reason or a problem. `id` says what each leads to. */
export function selectNotes(
  db: Database,
  workspaceId: string,
  id = sql.ref<string>('instances.id'),
): NoteQuery {
  return db
    .selectFrom('instanceSteps as steps')
    .innerJoin('instances', 'instances.id', 'steps.instanceId')
    .innerJoin('members', 'members.id', 'steps.memberId')
    .select([
      id.as('id'),
      'sequence',
      'taskDefId',
      'title',
      'periodEnd',
      'forMemberId as memberId',
      'steps.memberId as authorId',
      'displayName as authorName',
      'steps.note',
      'steps.value',
      'reading',
      'isProblem',
      'at',
    ])
    .where('steps.workspaceId', '=', workspaceId)
    .where(sql<boolean>`(steps.note is not null or is_problem)`)
    .where(
      sql<boolean>`(kind in ('complete', 'unable', 'note', 'beaten', 'overtaken') or is_problem)`,
    )
    .where(sql<boolean>`not (${IS_RETRACTED})`);
}

/** Those on instances that the member has, or shares. Each leads to the member's own copy. */
export function selectNotesOf(db: Database, { workspace, member }: Caller): NoteQuery {
  // As in `historyAsSeenBy`, a coach's tick that was taken back may have been another client's.
  if (workspace.forClients)
    return selectNotes(db, workspace.id)
      .where('forMemberId', '=', member.id)
      .where(sql<boolean>`(steps.member_id = for_member_id or not ${WAS_TAKEN_BACK})`);
  const ownCopy = sql<string>`case
    when instances.member_id = ${member.id} then instances.id
    when instances.completion = 'anyone' then (
      select own.id from instances as own
      where own.member_id = ${member.id} and own.completion = 'anyone' and own.withdrawn_at is null
        and (own.task_def_id, own.period_end, own.period_key)
          = (instances.task_def_id, instances.period_end, instances.period_key)) end`;
  return selectNotes(db, workspace.id, ownCopy).where(ownCopy, 'is not', null);
}

/** The problems that nobody has put right, newest first. */
export function selectProblems(db: Database, workspaceId: string): NoteQuery {
  const colleagueDidIt = sql`exists (
    select from instances as copy
    where instances.completion = 'anyone' and copy.completion = 'anyone' and copy.state = 'done'
      and (copy.task_def_id, copy.period_end, copy.period_key)
        = (instances.task_def_id, instances.period_end, instances.period_key))`;
  return selectNotes(db, workspaceId)
    .where('isProblem', '=', true)
    .where(sql<boolean>`at >= coalesce((last_send_back ->> 'at')::timestamptz, at)`)
    .where(
      sql<boolean>`case when steps.value is not null
      then state = 'done' and (kind = 'beaten' or steps.value = instances.value)
      else at >= unable_at and not ${colleagueDidIt} end`,
    )
    .orderBy('at', 'desc');
}
