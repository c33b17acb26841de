import type { Member } from '@tikir/core/contract/members';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Services } from '../../context/services';
import type { Database, Transaction } from '../../db/database';
import { workspacesManagedBy } from '../../db/queries/members';
import { LAST_TEMPORARY_HASH } from '../accounts/passwords';
import { endSessions } from '../accounts/sessions';
import { forgetChats } from '../telegram/linking';

async function managesEveryWorkspaceOf(
  db: Database,
  manager: Member,
  person: Member,
): Promise<boolean> {
  const beyondReach = await db
    .selectFrom('members')
    .select('id')
    .where('userId', '=', person.userId)
    .where('active', '=', true)
    .where('workspaceId', 'not in', workspacesManagedBy(db, manager.userId))
    .execute();
  return beyondReach.length === 0;
}

/** Gives a person a new temporary password, lifts their lockout, and signs them out, Telegram too. */
export async function resetPassword(
  services: Services<Transaction>,
  manager: Member,
  person: Member,
  passwordHash: string,
): Promise<void> {
  // Or whoever picks up a manager's phone could take the login without knowing its password.
  if (person.userId === manager.userId) throw new Refusal('reset_own_password');
  // Locked first, so that they can't be added to another branch between the check and the reset.
  await services.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', person.userId)
    .forNoKeyUpdate()
    .execute();
  if (!(await managesEveryWorkspaceOf(services.db, manager, person))) {
    throw new Refusal('reset_needs_all_workspaces', { field: 'password' });
  }
  await services.db
    .updateTable('users')
    .set({
      passwordHash,
      passwordIsTemporary: true,
      formerTemporaryHash: LAST_TEMPORARY_HASH,
      passwordResetAt: services.clock.now(),
    })
    .where('id', '=', person.userId)
    .execute();
  await services.db.deleteFrom('signInAttempts').where('userId', '=', person.userId).execute();
  await forgetChats(services.db, 'userId', person.userId);
  await endSessions(services, (eb) => eb('userId', '=', person.userId));
}
