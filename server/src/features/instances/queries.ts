import type { Instance } from '@tikir/core/contract/instances';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

/** The columns that make an `Instance`. */
export const INSTANCE_COLUMNS = [
  'id',
  'taskDefId',
  'memberId',
  'title',
  'frequency',
  'completion',
  'periodKey',
  'periodEnd',
  'dueDate',
  'overdueUntil',
  'withdrawnAt',
  'reminderTime',
  'remindFrom',
  'followsShift',
  'onDuty',
  'reading',
  'state',
  'note',
  'value',
  'outOfRange',
  'answeredOn',
  'unableAt',
  'doneAt',
  'doneBy',
  'doneFor',
  'sentLater',
  'sentBackReason',
  'lastSendBack',
  'asides',
  'version',
  sql<string | null>`(select display_name from members where members.id = done_by)`.as(
    'doneByName',
  ),
] as const;

export type InstanceQueryBuilder = SelectQueryBuilder<Tables, 'instances', Instance>;

export function selectInstances(
  db: Database,
  workspaceId: string | Expression<string>,
): InstanceQueryBuilder {
  return db
    .selectFrom('visibleInstances as instances')
    .select(INSTANCE_COLUMNS)
    .where('workspaceId', '=', workspaceId);
}
