import { addMinutes } from '@tikir/core/calendar/instants';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Services } from '../../services';
import type { Caller } from '../accounts/identify';
import { findMember } from '../members/queries';
import { lockWorkspaceRow } from '../workspaces/locks';
import { findOpenRings } from './findRings';
import { sendReminders } from './sendReminders';

const ONCE_IN_MIN = 10;

export function remindNow(services: Services, caller: Caller, memberId: string): Promise<void> {
  const { workspace, now } = caller;
  return services.db.transaction().execute(async (trx) => {
    // Locked so that two managers who press together send one reminder.
    await lockWorkspaceRow(trx, workspace.id);
    const person = await findMember(trx, workspace.id, memberId);
    const values = { name: person.displayName };
    if (person.remindedNowAt && person.remindedNowAt > addMinutes(now, -ONCE_IN_MIN)) {
      throw new Refusal('reminded_recently', { values });
    }

    const rings = await findOpenRings(trx, caller, memberId);
    if (rings.some((ring) => ring.silence === 'away')) throw new Refusal('person_away', { values });
    if (rings.every((ring) => ring.silence)) throw new Refusal('nothing_open', { values });

    await trx
      .updateTable('members')
      .set({ remindedNowAt: now })
      .where('id', '=', memberId)
      .execute();
    await sendReminders({ ...services, db: trx }, caller, rings);
  });
}
