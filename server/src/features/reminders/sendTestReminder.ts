import type { Services } from '../../services';
import type { Caller } from '../accounts/identify';
import { sendMessages, type Draft } from '../messages/sendMessages';
import { testReminderText } from '@tikir/core/reminders/wording';

export async function sendTestReminder(services: Services, caller: Caller): Promise<void> {
  const draft: Draft = {
    memberId: caller.member.id,
    kind: 'test',
    write: (t) => testReminderText(t, caller.workspace.name),
  };
  await services.db
    .transaction()
    .execute((trx) => sendMessages({ ...services, db: trx }, caller, [draft]));
}
