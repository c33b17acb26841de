import type { Member, NewMember } from '@tikir/core/contract/members';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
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
