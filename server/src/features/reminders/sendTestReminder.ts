import { Refusal } from '@tikir/core/contract/refusal';
import { LIMITS } from '@tikir/core/limits';
import { testReminderText } from '@tikir/core/reminders/wording';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import { sendMessages } from '../messages/sendMessages';

export function sendTestReminder(services: Services, caller: Caller): Promise<void> {
  const { workspace, member, today } = caller;
  return services.db.transaction().execute(async (trx) => {
    // Locked, so that calls that arrive together can't all take the last place.
    await trx
      .selectFrom('members')
      .where('id', '=', member.id)
      .select('id')
      .forNoKeyUpdate()
      .execute();
    const sent = await trx
      .selectFrom('messages')
      .select('id')
      .where((eb) => eb.and({ memberId: member.id, kind: 'test', day: today }))
      .execute();
    if (sent.length >= LIMITS.testRemindersPerDay) throw new Refusal('too_many_test_reminders');

    await sendMessages({ ...services, db: trx }, caller, [
      { memberId: member.id, kind: 'test', write: (t) => testReminderText(t, workspace.name) },
    ]);
  });
}
