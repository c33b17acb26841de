import { Refusal } from '@tikir/core/contract/refusal';
import { translator, type Translate } from '@tikir/core/text/translate';
import type { Context } from 'grammy';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import { withTodayOpen } from '../days/openDays';

/** One update from a private chat, with the language to answer it in. */
export interface Chat {
  services: Services;
  context: Context;
  chatId: string;
  t: Translate;
}

/** The linked person's language. A stranger gets the one that their Telegram uses. */
export async function chatLanguage(
  { db }: Services,
  context: Context,
  chatId: string,
): Promise<Translate> {
  const linked = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .select((eb) => eb.fn.coalesce('users.language', 'workspaces.language').as('language'))
    .select('forClients')
    .where('telegramChatId', '=', chatId)
    .executeTakeFirst();
  return translator(
    linked?.language ?? (context.from?.language_code === 'tr' ? 'tr' : 'en'),
    linked?.forClients,
  );
}

/** Acts as the member only if this chat is the one they linked. A button's data can be forged. */
export async function callerIn(
  { services, chatId }: Chat,
  memberId: string | undefined,
): Promise<Caller> {
  const { db, clock } = services;
  const linked = await db
    .selectFrom('members')
    .selectAll()
    .where('telegramChatId', '=', chatId)
    .execute();
  const member = linked.find(({ id }) => id === memberId);
  if (!member) throw new Refusal('telegram_not_yours');
  if (!member.active) throw new Refusal('account_disabled');

  const now = clock.now();
  const workspace = await db
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', member.workspaceId)
    .executeTakeFirstOrThrow();
  return { member, ...(await withTodayOpen(db, workspace, now)) };
}
