import type { Member, NewMember } from '@tikir/core/contract/members';
import type { Services } from '../../services';
import type { Caller } from '../accounts/identify';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';
import { admitMember } from './admitMember';

export function addMember(
  services: Services,
  caller: Caller,
  input: NewMember,
  passwordHash: string,
): Promise<Member> {
  const { displayName, username, role = 'employee' } = input;

  return reviseWorkspace(services.db, caller, async (trx, current) => {
    const user = await trx
      .insertInto('users')
      .values({ passwordHash, passwordIsTemporary: true })
      .returning('id')
      .executeTakeFirstOrThrow();
    return admitMember({ ...services, db: trx }, current, {
      userId: user.id,
      displayName,
      username,
      role,
    });
  });
}
