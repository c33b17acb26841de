import type { Member, NewMember } from '@tikir/core/contract/members';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/identify';
import { hashPassword } from '../accounts/passwords';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';
import { insertMember } from './queries';

export async function addMember(db: Database, caller: Caller, input: NewMember): Promise<Member> {
  const { displayName, username, role = 'employee' } = input;
  const passwordHash = await hashPassword(input.password);
  return reviseWorkspace(db, caller, async (trx, { workspace }) => {
    const user = await trx
      .insertInto('users')
      .values({ passwordHash, passwordIsTemporary: true })
      .returning('id')
      .executeTakeFirstOrThrow();
    return insertMember(trx, {
      workspaceId: workspace.id,
      userId: user.id,
      displayName,
      username,
      role,
    });
  });
}
