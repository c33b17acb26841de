import type { Member, NewMember } from '@tikir/core/contract/members';
import type { Caller } from '../accounts/identify';
import type { Services } from '../../services';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';
import { insertMember } from './queries';

export async function addMember(
  { db, hashPassword }: Services,
  caller: Caller,
  input: NewMember,
): Promise<Member> {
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
