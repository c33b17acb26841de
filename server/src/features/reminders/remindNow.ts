import { addMinutes } from '@tikir/core/calendar/instants';
import { Refusal, type RefusalCode } from '@tikir/core/contract/refusal';
import type { RemindNow } from '@tikir/core/contract/reminders';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import { findMember } from '../../db/queries/members';
import { lockWorkspaceRow } from '../../locking/locks';
import { findOpenRings, type Ring } from './findRings';
import { sendReminders } from './sendReminders';

const ONCE_IN_MIN = 10;

function whyNothingRings(verdicts: Set<Ring['verdict']>, { instanceIds }: RemindNow): RefusalCode {
  if (verdicts.has('away')) return 'person_away';
  if (verdicts.has('off_shift')) return 'person_off_shift';
  return instanceIds ? 'no_longer_open' : 'nothing_open';
}

export function remindNow(services: Services, caller: Caller, asked: RemindNow): Promise<void> {
  const { workspace, now } = caller;
  const { memberId } = asked;
  return services.db.transaction().execute(async (trx) => {
    // Locked so that two managers who press together send one reminder.
    await lockWorkspaceRow(trx, workspace.id);
    const person = await findMember(trx, workspace.id, memberId);
    const values = { name: person.displayName };
    if (person.remindedNowAt && person.remindedNowAt > addMinutes(now, -ONCE_IN_MIN)) {
      throw new Refusal('reminded_recently', { values });
    }

    const rings = await findOpenRings(trx, caller, asked);
    const verdicts = new Set(rings.map(({ verdict }) => verdict));
    if (!verdicts.has('rings')) throw new Refusal(whyNothingRings(verdicts, asked), { values });

    await trx
      .updateTable('members')
      .set({ remindedNowAt: now })
      .where('id', '=', memberId)
      .execute();
    await sendReminders({ ...services, db: trx }, caller, rings, caller.member.displayName);
  });
}
