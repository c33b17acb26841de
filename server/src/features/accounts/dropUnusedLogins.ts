import type { Transaction } from '../../db/database';
import { anyOf } from '../../db/sql';

/** Of these users, deletes those with no workspace left. An owner's account outlives their last. */
export async function dropUnusedLogins(trx: Transaction, userIds: string[]): Promise<void> {
  // Locked first, so that of two deletions at once the second sees what the first one left.
  const logins = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', anyOf(userIds))
    .where('subject', 'is', null)
    .orderBy('id')
    .forUpdate()
    .execute();
  await trx
    .deleteFrom('users')
    .where('id', '=', anyOf(logins.map(({ id }) => id)))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('members').select('id').whereRef('userId', '=', 'users.id'))),
    )
    .execute();
}
